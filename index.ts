import { registerApp } from '@/app/App';
import { parseApiUrl } from '@/helpers/links/parseApiUrl';
import { createDeviceServices } from '@/services/createDeviceServices';

registerApp(createDeviceServices(parseApiUrl(process.env.EXPO_PUBLIC_API_URL)));
