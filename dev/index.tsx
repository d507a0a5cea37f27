import '@expo/metro-runtime';
import './preview.css';
import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { registerRootComponent } from 'expo';
import { App } from '../src/App';
import { Banner } from './Banner';
import { previewServices } from './previewServices';

// A phone has this font built into the app.
document.fonts.add(new FontFace('MaterialDesignIcons', `url("${iconFontUrl}")`));

registerRootComponent(() => (
  <>
    <Banner />
    <App services={previewServices} />
  </>
));
