import { Image } from 'react-native';
import logo from '../assets/logo.png';

export default function Logo({ size = 40 }) {
  return <Image source={logo} aria-hidden alt="" style={{ width: size, height: size }} />;
}
