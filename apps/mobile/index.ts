// The system may start the app with no screen, for a lock-screen button or a background wake.
// So these are registered here, and not in a route.
import 'expo-router/entry';
import TrackPlayer from 'react-native-track-player';
import { playbackService } from './src/playback/service';
import { defineBackgroundWake } from './src/services/backgroundWake';
import { catchUp } from './src/services/catchUp';
import { keepOfflineCopy } from './src/services/offlineCopy';

TrackPlayer.registerPlaybackService(() => playbackService);
defineBackgroundWake(catchUp);
keepOfflineCopy();
