// Stands in for global.css, which Metro turns into this call.
import { StyleCollection } from 'react-native-css/native-internal';

StyleCollection.inject(JSON.parse(process.env.PHONE_STYLES));
