import { createDeviceServices } from "@/src/create-device-services";
import { registerApp } from "@/src/register-app";

registerApp(createDeviceServices());
