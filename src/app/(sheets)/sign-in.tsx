export { SignInSheet as default } from '@/components/account/sign-in-sheet';
