/* global URL -- provided by React Native */
import { Image } from 'react-native';
import logoImage from '../../assets/images/logo.png';

const DEVELOPMENT_API_PORT = 3000;

/** Metro serves a debug build's images, so an image's URL names the development computer. */
export const getDevelopmentApiUrl = () => {
  const { hostname } = new URL(Image.resolveAssetSource(logoImage).uri);
  return `http://${hostname}:${DEVELOPMENT_API_PORT}`;
};
