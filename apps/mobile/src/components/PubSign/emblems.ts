import { faAnchor } from '@fortawesome/free-solid-svg-icons/faAnchor';
import { faAppleWhole } from '@fortawesome/free-solid-svg-icons/faAppleWhole';
import { faArchway } from '@fortawesome/free-solid-svg-icons/faArchway';
import { faBaseballBatBall } from '@fortawesome/free-solid-svg-icons/faBaseballBatBall';
import { faBeerMugEmpty } from '@fortawesome/free-solid-svg-icons/faBeerMugEmpty';
import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faBowlingBall } from '@fortawesome/free-solid-svg-icons/faBowlingBall';
import { faBridge } from '@fortawesome/free-solid-svg-icons/faBridge';
import { faBullseye } from '@fortawesome/free-solid-svg-icons/faBullseye';
import { faCat } from '@fortawesome/free-solid-svg-icons/faCat';
import { faChessBishop } from '@fortawesome/free-solid-svg-icons/faChessBishop';
import { faChessBoard } from '@fortawesome/free-solid-svg-icons/faChessBoard';
import { faChessKnight } from '@fortawesome/free-solid-svg-icons/faChessKnight';
import { faChessQueen } from '@fortawesome/free-solid-svg-icons/faChessQueen';
import { faChessRook } from '@fortawesome/free-solid-svg-icons/faChessRook';
import { faChurch } from '@fortawesome/free-solid-svg-icons/faChurch';
import { faClover } from '@fortawesome/free-solid-svg-icons/faClover';
import { faCompass } from '@fortawesome/free-solid-svg-icons/faCompass';
import { faCompassDrafting } from '@fortawesome/free-solid-svg-icons/faCompassDrafting';
import { faCow } from '@fortawesome/free-solid-svg-icons/faCow';
import { faCrow } from '@fortawesome/free-solid-svg-icons/faCrow';
import { faCrown } from '@fortawesome/free-solid-svg-icons/faCrown';
import { faDharmachakra } from '@fortawesome/free-solid-svg-icons/faDharmachakra';
import { faDog } from '@fortawesome/free-solid-svg-icons/faDog';
import { faDove } from '@fortawesome/free-solid-svg-icons/faDove';
import { faDragon } from '@fortawesome/free-solid-svg-icons/faDragon';
import { faEarthEurope } from '@fortawesome/free-solid-svg-icons/faEarthEurope';
import { faFan } from '@fortawesome/free-solid-svg-icons/faFan';
import { faFeatherPointed } from '@fortawesome/free-solid-svg-icons/faFeatherPointed';
import { faFireFlameCurved } from '@fortawesome/free-solid-svg-icons/faFireFlameCurved';
import { faFishFins } from '@fortawesome/free-solid-svg-icons/faFishFins';
import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import { faHammer } from '@fortawesome/free-solid-svg-icons/faHammer';
import { faHorse } from '@fortawesome/free-solid-svg-icons/faHorse';
import { faKey } from '@fortawesome/free-solid-svg-icons/faKey';
import { faLeaf } from '@fortawesome/free-solid-svg-icons/faLeaf';
import { faMasksTheater } from '@fortawesome/free-solid-svg-icons/faMasksTheater';
import { faMedal } from '@fortawesome/free-solid-svg-icons/faMedal';
import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import { faOtter } from '@fortawesome/free-solid-svg-icons/faOtter';
import { faPaw } from '@fortawesome/free-solid-svg-icons/faPaw';
import { faSailboat } from '@fortawesome/free-solid-svg-icons/faSailboat';
import { faShieldCat } from '@fortawesome/free-solid-svg-icons/faShieldCat';
import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import { faSpa } from '@fortawesome/free-solid-svg-icons/faSpa';
import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { faSun } from '@fortawesome/free-solid-svg-icons/faSun';
import { faTractor } from '@fortawesome/free-solid-svg-icons/faTractor';
import { faTrain } from '@fortawesome/free-solid-svg-icons/faTrain';
import { faTree } from '@fortawesome/free-solid-svg-icons/faTree';
import { faWater } from '@fortawesome/free-solid-svg-icons/faWater';
import { faWheatAwn } from '@fortawesome/free-solid-svg-icons/faWheatAwn';
import { faWineBottle } from '@fortawesome/free-solid-svg-icons/faWineBottle';
import type { IconDefinition } from '../Icon';
import {
  horseshoeEmblem,
  oakEmblem,
  stagEmblem,
  swanEmblem,
} from './drawnEmblems';

function indexByKeyword(emblems: [IconDefinition, keywords: string][]) {
  return new Map(
    emblems.flatMap(([emblem, keywords]) =>
      keywords.split(' ').map(keyword => [keyword, emblem] as const),
    ),
  );
}

/** Keywords are lower case; a trailing "s" in a name is optional. */
export const SPECIFIC_EMBLEMS = indexByKeyword([
  [
    faAnchor,
    'anchor admiral nelson sailor mariner harbour wharf navigation pilot dock quay',
  ],
  [faAppleWhole, 'apple orchard cherry pear cider'],
  [faArchway, 'gate arch arches'],
  [faBaseballBatBall, 'cricketer cricket bat sportsman'],
  [faBell, 'bell bluebell'],
  [faBowlingBall, 'bowling'],
  [faBridge, 'bridge viaduct'],
  [faBullseye, 'robin archer arrow'],
  [faCat, 'cat'],
  [faChessBishop, 'bishop mitre'],
  [faChessBoard, 'chequer'],
  [faChessKnight, 'nag unicorn knight'],
  [faChessQueen, 'queen victoria alexandra princess'],
  [faChessRook, 'castle tower'],
  [faChurch, 'church abbey priory chapel'],
  [faClover, 'shamrock irish oneill'],
  [faCompass, 'traveller compass'],
  [faCompassDrafting, 'mason compasses freemason'],
  [faCow, 'bull cow ox heifer drover butcher'],
  [faCrow, 'crow raven magpie cock hen pheasant partridge blackbird peacock'],
  [faCrown, 'crown king prince george william imperial sovereign regent'],
  [faDharmachakra, 'wheel wheelwright waggon wagon'],
  [faDog, 'dog hound greyhound fox talbot huntsman'],
  [faDove, 'dove bird eagle falcon angel'],
  [faDragon, 'dragon griffin'],
  [faEarthEurope, 'globe world'],
  [faFan, 'windmill mill miller'],
  [faFeatherPointed, 'feather plume'],
  [faFireFlameCurved, 'phoenix beacon furnace'],
  [faFishFins, 'fish fisherman dolphin trout salmon pike angler'],
  [faFlag, 'flag standard union albion britannia'],
  [
    faHammer,
    'hammer carpenter blacksmith joiner miner bricklayer forge smithy anvil',
  ],
  [faHorse, 'horse jockey packhorse pony'],
  [faKey, 'key'],
  [faLeaf, 'ivy holly laurel leaf hop bush'],
  [faMasksTheater, 'shakespeare theatre'],
  [faMedal, 'duke wellington marquis earl volunteer waterloo'],
  [faMoon, 'moon'],
  [faOtter, 'otter'],
  [faPaw, 'bear tiger wolf badger'],
  [
    faSailboat,
    'ship boat ferry yacht barge boathouse smuggler lifeboat schooner victory',
  ],
  [faShieldCat, 'lion'],
  [faSpa, 'rose thistle'],
  [faStar, 'star'],
  [faSun, 'sun'],
  [faTractor, 'plough farmer harrow farm'],
  [faTrain, 'railway station junction locomotive engine train'],
  [faTree, 'yew fir pine forester woodman forest'],
  [faWater, 'fountain riverside river waterside'],
  [faWheatAwn, 'wheatsheaf wheat sheaf barley malt maltster harvest'],
  [faWineBottle, 'grape vine wine bottle'],
  [horseshoeEmblem, 'horseshoe farrier'],
  [oakEmblem, 'oak tree elm willow ash chestnut'],
  [stagEmblem, 'hart stag roebuck buck hind reindeer'],
  [swanEmblem, 'swan goose duck'],
]);

/** Used only when no specific keyword matches. */
export const GENERIC_EMBLEMS = indexByKeyword([
  [faShieldHalved, 'arms'],
  [
    faBeerMugEmpty,
    'tap taproom brewery brewer brewhouse barrel tun cask ale alehouse beer cooper',
  ],
]);
