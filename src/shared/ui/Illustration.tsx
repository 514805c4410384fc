import { View } from 'react-native';

export type IllustrationName = 'shipment' | 'cargo' | 'library' | 'fleet' | 'plans';

export function Illustration({ name }: { name: IllustrationName }) {
  return <View testID={name} style={{ height: 180 }} />;
}
