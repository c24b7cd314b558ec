export { BedsideScreen as default } from '@/components/bedside/bedside-screen';
