export interface LicenceGroup {
  title: string;
  works: { name: string; owner: string; licence: string }[];
}

export const LICENCE_GROUPS: LicenceGroup[] = [
  {
    title: 'Models',
    works: [
      { name: 'MediaPipe face models', owner: 'Google LLC', licence: 'Apache-2.0' },
      {
        name: 'nsfwjs MobileNetV2',
        owner: 'Infinite Red, Inc. The classifier’s starting weights.',
        licence: 'MIT',
      },
      { name: 'ONNX Runtime', owner: 'Microsoft Corporation', licence: 'MIT' },
    ],
  },
  {
    title: 'Type and icons',
    works: [
      { name: 'Inter', owner: 'The Inter Project Authors', licence: 'OFL-1.1' },
      { name: 'Ionicons', owner: 'Ionic', licence: 'MIT' },
    ],
  },
  {
    title: 'Libraries',
    works: [
      { name: 'React and React Native', owner: 'Meta Platforms, Inc.', licence: 'MIT' },
      { name: 'Expo', owner: '650 Industries, Inc.', licence: 'MIT' },
      { name: 'React Navigation', owner: 'React Navigation contributors', licence: 'MIT' },
      { name: 'Reanimated, Gesture Handler, Screens', owner: 'Software Mansion', licence: 'MIT' },
      { name: 'react-native-svg', owner: 'Horcrux', licence: 'MIT' },
      { name: 'react-native-quick-crypto', owner: 'Margelo', licence: 'MIT' },
      { name: 'OpenSSL', owner: 'The OpenSSL Project Authors', licence: 'Apache-2.0' },
      { name: 'SQLite', owner: 'The SQLite developers', licence: 'Public domain' },
      {
        name: 'ExifReader',
        owner: 'Mattias Wallander. Source: github.com/mattiasw/ExifReader',
        licence: 'MPL-2.0',
      },
      { name: 'fflate', owner: 'Arjun Barrett', licence: 'MIT' },
      { name: 'fft.js', owner: 'Fedor Indutny', licence: 'MIT' },
      { name: 'Zod', owner: 'Colin McDonnell', licence: 'MIT' },
      { name: 'Zustand', owner: 'Paul Henschel', licence: 'MIT' },
      { name: 'date-fns', owner: 'Sasha Koss and Lesha Koss', licence: 'MIT' },
    ],
  },
];
