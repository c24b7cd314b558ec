import { createDeviceServices } from '@/bootstrap/create-device-services';
import { registerApp } from '@/bootstrap/register-app';

void registerApp(createDeviceServices());
