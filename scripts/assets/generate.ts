import { writeAppIcons } from './appIcons';
import { writeLightingEnvironment } from './lightingEnvironment';
import { writeLogo } from './logo';
import { writeModelImages } from './modelImages';
import { writeModels } from './models';
import { writePictures } from './pictures';
import { writePins } from './pins';
import { writeRatingSymbols } from './ratings';

await writeLogo();
await writePins();
await writeRatingSymbols();
await writePictures();
await writeAppIcons();
await writeModels();
await writeModelImages();
await writeLightingEnvironment();
