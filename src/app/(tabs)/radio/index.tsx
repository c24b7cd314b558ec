export { RadioScreen as default } from '@/components/radio/radio-screen';
