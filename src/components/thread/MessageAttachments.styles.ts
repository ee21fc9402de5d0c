import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

const WIDTH = 240;
const GRID_IMAGE_SIZE = (WIDTH - SPACING.xs) / 2;

export const getStyles = () =>
  StyleSheet.create({
    images: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, width: WIDTH },
    singleImage: { width: WIDTH, height: 160 },
    gridImage: { width: GRID_IMAGE_SIZE, height: GRID_IMAGE_SIZE },
    file: { width: WIDTH },
  });
