export { RingingScreen as default } from '@/components/alarm/ringing-screen';
