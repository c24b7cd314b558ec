export { SignOutSheet as default } from '@/components/account/sign-out-sheet';
