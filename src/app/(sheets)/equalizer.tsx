export { EqualizerScreen as default } from '@/components/equalizer/equalizer-screen';
