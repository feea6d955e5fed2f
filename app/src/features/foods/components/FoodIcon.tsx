import type { FoodKind } from '@mesura/core/foodKinds';
import type { LucideIcon } from 'lucide-react-native';
import Apple from 'lucide-react-native/icons/apple';
import Bean from 'lucide-react-native/icons/bean';
import Beef from 'lucide-react-native/icons/beef';
import CakeSlice from 'lucide-react-native/icons/cake-slice';
import Carrot from 'lucide-react-native/icons/carrot';
import Coffee from 'lucide-react-native/icons/coffee';
import Croissant from 'lucide-react-native/icons/croissant';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import Droplet from 'lucide-react-native/icons/droplet';
import Droplets from 'lucide-react-native/icons/droplets';
import Drumstick from 'lucide-react-native/icons/drumstick';
import Egg from 'lucide-react-native/icons/egg';
import Fish from 'lucide-react-native/icons/fish';
import Milk from 'lucide-react-native/icons/milk';
import Nut from 'lucide-react-native/icons/nut';
import Package from 'lucide-react-native/icons/package';
import Pizza from 'lucide-react-native/icons/pizza';
import Popcorn from 'lucide-react-native/icons/popcorn';
import Salad from 'lucide-react-native/icons/salad';
import Sandwich from 'lucide-react-native/icons/sandwich';
import Soup from 'lucide-react-native/icons/soup';
import Utensils from 'lucide-react-native/icons/utensils';
import Wheat from 'lucide-react-native/icons/wheat';
import Wine from 'lucide-react-native/icons/wine';
import { IconTile } from '@/components/IconTile';
import type { Tone } from '@/styles/theme';

export const foodLooks: Record<FoodKind, { icon: LucideIcon; tone: Tone }> = {
  dish: { icon: Utensils, tone: 'green' },
  poultry: { icon: Drumstick, tone: 'fat' },
  meat: { icon: Beef, tone: 'danger' },
  fish: { icon: Fish, tone: 'fat' },
  egg: { icon: Egg, tone: 'fat' },
  dairy: { icon: Milk, tone: 'protein' },
  grain: { icon: Wheat, tone: 'carbs' },
  bread: { icon: Croissant, tone: 'carbs' },
  legume: { icon: Bean, tone: 'green' },
  vegetable: { icon: Carrot, tone: 'green' },
  salad: { icon: Salad, tone: 'green' },
  fruit: { icon: Apple, tone: 'danger' },
  nut: { icon: Nut, tone: 'carbs' },
  soup: { icon: Soup, tone: 'green' },
  sandwich: { icon: Sandwich, tone: 'carbs' },
  pizza: { icon: Pizza, tone: 'fat' },
  sauce: { icon: Droplets, tone: 'fat' },
  fat: { icon: Droplet, tone: 'carbs' },
  sweet: { icon: CakeSlice, tone: 'danger' },
  snack: { icon: Popcorn, tone: 'carbs' },
  drink: { icon: CupSoda, tone: 'protein' },
  coffee: { icon: Coffee, tone: 'fat' },
  alcohol: { icon: Wine, tone: 'danger' },
  packaged: { icon: Package, tone: 'protein' },
};

export function FoodIcon({ kind, size }: { kind?: FoodKind | null; size?: number }) {
  return <IconTile {...foodLooks[kind ?? 'dish']} size={size} />;
}
