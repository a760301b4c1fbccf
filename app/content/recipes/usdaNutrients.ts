export const NUTRIENT_SOURCE =
  'USDA Agricultural Research Service, National Nutrient Database for Standard Reference, Release 28 (2015)';

type NutrientRow = [
  kilocalories: number,
  proteinGrams: number,
  fatGrams: number,
  saturatedFatGrams: number,
  carbohydrateWithFibreGrams: number,
  /** Null where the source has no figure. */
  fibreGrams: number | null,
  sodiumMilligrams: number,
];

/** Per 100 g of edible portion, keyed by the NDB number of NUTRIENT_SOURCE, under its description. */
export const USDA_NUTRIENTS = {
  // Cheese, cheddar
  '01009': [404, 22.87, 33.31, 18.867, 3.09, 0, 653],
  // Cheese, cottage, lowfat, 2% milkfat
  '01015': [81, 10.45, 2.27, 1.235, 4.76, 0, 308],
  // Cheese, feta
  '01019': [264, 14.21, 21.28, 14.946, 4.09, 0, 917],
  // Cheese, parmesan, hard
  '01033': [392, 35.75, 25.83, 16.41, 3.22, 0, 1376],
  // Cheese, ricotta, part skim milk
  '01037': [138, 11.39, 7.91, 4.927, 5.14, 0, 99],
  // Yogurt, plain, low fat, 12 grams protein per 8 ounce
  '01117': [63, 5.25, 1.55, 1, 7.04, 0, 70],
  // Egg, whole, raw, fresh
  '01123': [143, 12.56, 9.51, 3.126, 0.72, 0, 142],
  // Milk, reduced fat, fluid, 2% milkfat, without added vitamin A and vitamin D
  '01174': [50, 3.3, 1.98, 1.257, 4.8, 0, 47],
  // Yogurt, Greek, plain, nonfat
  '01256': [59, 10.19, 0.39, 0.117, 3.6, 0, 36],
  // Spices, allspice, ground
  '02001': [263, 6.09, 8.69, 2.55, 72.12, 21.6, 77],
  // Spices, caraway seed
  '02005': [333, 19.77, 14.59, 0.62, 49.9, 38, 17],
  // Spices, cardamom
  '02006': [311, 10.76, 6.7, 0.68, 68.47, 28, 18],
  // Spices, cinnamon, ground
  '02010': [247, 3.99, 1.24, 0.345, 80.59, 53.1, 10],
  // Spices, coriander seed
  '02013': [298, 12.37, 17.77, 0.99, 54.99, 41.9, 35],
  // Spices, cumin seed
  '02014': [375, 17.81, 22.27, 1.535, 44.24, 10.5, 168],
  // Spices, curry powder
  '02015': [325, 14.29, 14.01, 1.648, 55.83, 53.2, 52],
  // Spices, fennel seed
  '02018': [345, 15.8, 14.87, 0.48, 52.29, 39.8, 88],
  // Spices, ginger, ground
  '02021': [335, 8.98, 4.24, 2.599, 71.62, 14.1, 27],
  // Spices, mustard seed, ground
  '02024': [508, 26.08, 36.24, 1.989, 28.09, 12.2, 13],
  // Spices, nutmeg, ground
  '02025': [525, 5.84, 36.31, 25.94, 49.29, 20.8, 16],
  // Spices, oregano, dried
  '02027': [265, 9, 4.28, 1.551, 68.92, 42.5, 25],
  // Spices, paprika
  '02028': [282, 14.14, 12.89, 2.14, 53.99, 34.9, 68],
  // Spices, pepper, black
  '02030': [251, 10.39, 3.26, 1.392, 63.95, 25.3, 20],
  // Spices, pepper, red or cayenne
  '02031': [318, 12.01, 17.27, 3.26, 56.63, 27.2, 30],
  // Spices, tarragon, dried
  '02041': [295, 22.77, 7.24, 1.881, 50.22, 7.4, 62],
  // Basil, fresh
  '02044': [23, 3.15, 0.64, 0.041, 2.65, 1.6, 4],
  // Dill weed, fresh
  '02045': [43, 3.46, 1.12, 0.06, 7.02, 2.1, 61],
  // Mustard, prepared, yellow
  '02046': [60, 3.74, 3.34, 0.214, 5.83, 4, 1104],
  // Salt, table
  '02047': [0, 0, 0, 0, 0, 0, 38758],
  // Vinegar, cider
  '02048': [21, 0, 0, 0, 0.93, 0, 5],
  // Thyme, fresh
  '02049': [101, 5.56, 1.68, 0.467, 24.45, 14, 9],
  // Capers, canned
  '02054': [23, 2.36, 0.86, 0.233, 4.89, 3.2, 2348],
  // Rosemary, fresh
  '02063': [131, 3.31, 5.86, 2.838, 20.7, 14.1, 26],
  // Peppermint, fresh
  '02064': [70, 3.75, 0.94, 0.246, 14.89, 8, 31],
  // Vinegar, balsamic
  '02069': [88, 0.49, 0, 0, 17.03, null, 23],
  // Oil, olive, salad or cooking
  '04053': [884, 0, 100, 13.808, 0, 0, 2],
  // Oil, sesame, salad or cooking
  '04058': [884, 0, 100, 14.2, 0, 0, 0],
  // Oil, canola
  '04582': [884, 0, 100, 7.365, 0, 0, 0],
  // Chicken, broiler or fryers, breast, skinless, boneless, meat only, raw
  '05062': [120, 22.5, 2.62, 0.563, 0, 0, 45],
  // Chicken, broilers or fryers, dark meat, thigh, meat only, raw
  '05096': [121, 19.66, 4.12, 1.097, 0, 0, 95],
  // Ground turkey, raw
  '05305': [148, 19.66, 7.66, 2.024, 0, 0, 58],
  // Turkey, retail parts, breast, meat only, raw
  '05710': [114, 23.34, 2.33, 0.344, 0, 0, 74],
  // Cereals, oats, regular and quick, not fortified, dry
  '08120': [379, 13.15, 6.52, 1.11, 67.7, 10.1, 6],
  // Apples, raw, with skin
  '09003': [52, 0.26, 0.17, 0.028, 13.81, 2.4, 1],
  // Apricots, dried, sulfured, uncooked
  '09032': [241, 3.39, 0.51, 0.017, 62.64, 7.3, 10],
  // Avocados, raw, all commercial varieties
  '09037': [160, 2, 14.66, 2.126, 8.53, 6.7, 7],
  // Bananas, raw
  '09040': [89, 1.09, 0.33, 0.112, 22.84, 2.6, 1],
  // Blackberries, raw
  '09042': [43, 1.39, 0.49, 0.014, 9.61, 5.3, 1],
  // Blueberries, raw
  '09050': [57, 0.74, 0.33, 0.028, 14.49, 2.4, 1],
  // Cherries, sweet, raw
  '09070': [63, 1.06, 0.2, 0.038, 16.01, 2.1, 0],
  // Dates, deglet noor
  '09087': [282, 2.45, 0.39, 0.032, 75.03, 8, 2],
  // Grapes, red or green (European type, such as Thompson seedless), raw
  '09132': [69, 0.72, 0.16, 0.054, 18.1, 0.9, 2],
  // Lemon juice, raw
  '09152': [22, 0.35, 0.24, 0.04, 6.9, 0.3, 1],
  // Lemon peel, raw
  '09156': [47, 1.5, 0.3, 0.039, 16, 10.6, 6],
  // Lime juice, raw
  '09160': [25, 0.42, 0.07, 0.008, 8.42, 0.4, 2],
  // Mangos, raw
  '09176': [60, 0.82, 0.38, 0.092, 14.98, 1.6, 1],
  // Olives, ripe, canned (small-extra large)
  '09193': [115, 0.84, 10.68, 1.415, 6.26, 3.2, 735],
  // Oranges, raw, all commercial varieties
  '09200': [47, 0.94, 0.12, 0.015, 11.75, 2.4, 0],
  // Peaches, yellow, raw
  '09236': [39, 0.91, 0.25, 0.019, 9.54, 1.5, 0],
  // Pears, raw
  '09252': [57, 0.36, 0.14, 0.022, 15.23, 3.1, 1],
  // Pineapple, raw, all varieties
  '09266': [50, 0.54, 0.12, 0.009, 13.12, 1.4, 1],
  // Plums, raw
  '09279': [46, 0.7, 0.28, 0.017, 11.42, 1.4, 0],
  // Pomegranates, raw
  '09286': [83, 1.67, 1.17, 0.12, 18.7, 4, 3],
  // Raisins, seedless
  '09298': [299, 3.07, 0.46, 0.058, 79.18, 3.7, 11],
  // Raspberries, raw
  '09302': [52, 1.2, 0.65, 0.019, 11.94, 6.5, 1],
  // Strawberries, raw
  '09316': [32, 0.67, 0.3, 0.015, 7.68, 2, 1],
  // Watermelon, raw
  '09326': [30, 0.61, 0.15, 0.016, 7.55, 0.4, 1],
  // Asparagus, raw
  '11011': [20, 2.2, 0.12, 0.04, 3.88, 2.1, 2],
  // Beans, snap, green, raw
  '11052': [31, 1.83, 0.22, 0.05, 6.97, 2.7, 6],
  // Beets, raw
  '11080': [43, 1.61, 0.17, 0.027, 9.56, 2.8, 78],
  // Broccoli, raw
  '11090': [34, 2.82, 0.37, 0.039, 6.64, 2.6, 33],
  // Brussels sprouts, raw
  '11098': [43, 3.38, 0.3, 0.062, 8.95, 3.8, 25],
  // Cabbage, raw
  '11109': [25, 1.28, 0.1, 0.034, 5.8, 2.5, 18],
  // Cabbage, red, raw
  '11112': [31, 1.43, 0.16, 0.021, 7.37, 2.1, 27],
  // Cabbage, savoy, raw
  '11114': [27, 2, 0.1, 0.013, 6.1, 3.1, 28],
  // Cabbage, chinese (pak-choi), raw
  '11116': [13, 1.5, 0.2, 0.027, 2.18, 1, 65],
  // Carrots, raw
  '11124': [41, 0.93, 0.24, 0.037, 9.58, 2.8, 69],
  // Cauliflower, raw
  '11135': [25, 1.92, 0.28, 0.13, 4.97, 2, 30],
  // Celery, raw
  '11143': [16, 0.69, 0.17, 0.042, 2.97, 1.6, 80],
  // Chives, raw
  '11156': [30, 3.27, 0.73, 0.146, 4.35, 2.5, 3],
  // Coriander (cilantro) leaves, raw
  '11165': [23, 2.13, 0.52, 0.014, 3.67, 2.8, 46],
  // Corn, sweet, yellow, frozen, kernels cut off cob, unprepared
  '11178': [88, 3.02, 0.78, 0.119, 20.71, 2.1, 3],
  // Cucumber, with peel, raw
  '11205': [15, 0.65, 0.11, 0.037, 3.63, 0.5, 2],
  // Eggplant, raw
  '11209': [25, 0.98, 0.18, 0.034, 5.88, 3, 2],
  // Edamame, frozen, prepared
  '11212': [121, 11.91, 5.2, 0.62, 8.91, 5.2, 6],
  // Garlic, raw
  '11215': [149, 6.36, 0.5, 0.089, 33.06, 2.1, 17],
  // Ginger root, raw
  '11216': [80, 1.82, 0.75, 0.203, 17.77, 2, 13],
  // Kale, raw
  '11233': [49, 4.28, 0.93, 0.091, 8.75, 3.6, 38],
  // Leeks, (bulb and lower leaf-portion), raw
  '11246': [61, 1.5, 0.3, 0.04, 14.15, 1.8, 20],
  // Lettuce, cos or romaine, raw
  '11251': [17, 1.23, 0.3, 0.039, 3.29, 2.1, 8],
  // Mushrooms, brown, italian, or crimini, raw
  '11266': [22, 2.5, 0.1, 0.014, 4.3, 0.6, 6],
  // Okra, raw
  '11278': [33, 1.93, 0.19, 0.026, 7.45, 3.2, 7],
  // Onions, raw
  '11282': [40, 1.1, 0.1, 0.042, 9.34, 1.7, 4],
  // Onions, spring or scallions (includes tops and bulb), raw
  '11291': [32, 1.83, 0.19, 0.032, 7.34, 2.6, 16],
  // Parsley, fresh
  '11297': [36, 2.97, 0.79, 0.132, 6.33, 3.3, 56],
  // Parsnips, raw
  '11298': [75, 1.2, 0.3, 0.05, 17.99, 4.9, 10],
  // Peas, edible-podded, raw
  '11300': [42, 2.8, 0.2, 0.039, 7.55, 2.6, 4],
  // Peas, green, frozen, unprepared
  '11312': [77, 5.22, 0.4, 0.066, 13.62, 4.5, 108],
  // Peppers, sweet, green, raw
  '11333': [20, 0.86, 0.17, 0.058, 4.64, 1.7, 3],
  // Potatoes, flesh and skin, raw
  '11352': [77, 2.05, 0.09, 0.025, 17.49, 2.1, 6],
  // Radishes, raw
  '11429': [16, 0.68, 0.1, 0.032, 3.4, 1.6, 39],
  // Rutabagas, raw
  '11435': [37, 1.08, 0.16, 0.027, 8.62, 2.3, 12],
  // Spinach, raw
  '11457': [23, 2.86, 0.39, 0.063, 3.63, 2.2, 79],
  // Squash, summer, zucchini, includes skin, raw
  '11477': [17, 1.21, 0.32, 0.084, 3.11, 1, 8],
  // Squash, winter, butternut, raw
  '11485': [45, 1, 0.1, 0.021, 11.69, 2, 4],
  // Sweet potato, raw, unprepared
  '11507': [86, 1.57, 0.05, 0.018, 20.12, 3, 55],
  // Tomatoes, red, ripe, raw, year round average
  '11529': [18, 0.88, 0.2, 0.028, 3.89, 1.2, 5],
  // Tomato products, canned, paste, without salt added
  '11546': [82, 4.32, 0.47, 0.1, 18.91, 4.1, 59],
  // Watercress, raw
  '11591': [11, 2.3, 0.1, 0.027, 1.29, 0.5, 41],
  // Peppers, hot chili, red, raw
  '11819': [40, 1.87, 0.44, 0.042, 8.81, 1.5, 9],
  // Peppers, sweet, red, raw
  '11821': [31, 0.99, 0.3, 0.027, 6.03, 2.1, 4],
  // Tomatoes, red, ripe, canned, packed in tomato juice, no salt added
  '11885': [16, 0.79, 0.25, 0.034, 3.47, 1.9, 10],
  // Fennel, bulb, raw
  '11957': [31, 1.24, 0.2, 0.09, 7.3, 3.1, 52],
  // Arugula, raw
  '11959': [25, 2.58, 0.66, 0.086, 3.65, 1.6, 27],
  // Lemon grass (citronella), raw
  '11972': [99, 1.82, 0.49, 0.119, 25.31, null, 6],
  // Seeds, pumpkin and squash seed kernels, dried
  '12014': [559, 30.23, 49.05, 8.659, 10.71, 6, 7],
  // Seeds, sesame seeds, whole, dried
  '12023': [573, 17.73, 49.67, 6.957, 23.45, 11.8, 11],
  // Seeds, sunflower seed kernels, dried
  '12036': [584, 20.78, 51.46, 4.455, 20, 8.6, 9],
  // Nuts, almonds
  '12061': [579, 21.15, 49.93, 3.802, 21.55, 12.5, 1],
  // Nuts, cashew nuts, raw
  '12087': [553, 18.22, 43.85, 7.783, 30.19, 3.3, 12],
  // Nuts, hazelnuts or filberts
  '12120': [628, 14.95, 60.75, 4.464, 16.7, 9.7, 0],
  // Nuts, pistachio nuts, raw
  '12151': [560, 20.16, 45.32, 5.907, 27.17, 10.6, 1],
  // Nuts, walnuts, english
  '12155': [654, 15.23, 65.21, 6.126, 13.71, 6.7, 2],
  // Seeds, sesame butter, tahini, from roasted and toasted kernels (most common type)
  '12166': [595, 17, 53.76, 7.529, 21.19, 9.3, 115],
  // Seeds, flaxseed
  '12220': [534, 18.29, 42.16, 3.663, 28.88, 27.3, 30],
  // Beverages, coffee, brewed, prepared with tap water
  '14209': [1, 0.12, 0.02, 0.002, 0, 0, 2],
  // Beverages, water, tap, drinking
  '14411': [0, 0, 0, 0, 0, 0, 4],
  // Fish, cod, Atlantic, raw
  '15015': [82, 17.81, 0.67, 0.131, 0, 0, 54],
  // Fish, haddock, raw
  '15033': [74, 16.32, 0.45, 0.091, 0, 0, 213],
  // Fish, mackerel, Atlantic, raw
  '15046': [205, 18.6, 13.89, 3.257, 0, 0, 90],
  // Fish, sardine, Atlantic, canned in oil, drained solids with bone
  '15088': [208, 24.62, 11.45, 1.528, 0, 0, 307],
  // Fish, sea bass, mixed species, raw
  '15091': [97, 18.43, 2, 0.511, 0, 0, 68],
  // Fish, tuna, light, canned in water, drained solids
  '15121': [86, 19.44, 0.96, 0.211, 0, 0, 247],
  // Fish, salmon, Atlantic, farmed, raw
  '15236': [208, 20.42, 13.42, 3.05, 0, 0, 59],
  // Fish, trout, rainbow, farmed, raw
  '15240': [141, 19.94, 6.18, 1.383, 0, 0, 51],
  // Fish, salmon, pink, canned, drained solids
  '15260': [138, 23.1, 5.02, 0.895, 0, 0, 381],
  // Beans, black, mature seeds, cooked, boiled, without salt
  '16015': [132, 8.86, 0.54, 0.139, 23.71, 8.7, 1],
  // Beans, kidney, red, mature seeds, cooked, boiled, without salt
  '16033': [127, 8.67, 0.5, 0.072, 22.8, 7.4, 2],
  // Beans, white, mature seeds, cooked, boiled, without salt
  '16050': [139, 9.73, 0.35, 0.091, 25.09, 6.3, 6],
  // Chickpeas (garbanzo beans, bengal gram), mature seeds, cooked, boiled, without salt
  '16057': [164, 8.86, 2.59, 0.269, 27.42, 7.6, 7],
  // Cowpeas, common (blackeyes, crowder, southern), mature seeds, cooked, boiled, without salt
  '16063': [116, 7.73, 0.53, 0.138, 20.76, 6.5, 4],
  // Lentils, raw
  '16069': [352, 24.63, 1.06, 0.154, 63.35, 10.7, 6],
  // Lima beans, large, mature seeds, cooked, boiled, without salt
  '16072': [115, 7.8, 0.38, 0.089, 20.88, 7, 2],
  // Peas, green, split, mature seeds, raw
  '16085': [352, 23.82, 1.16, 0.161, 63.74, 25.5, 15],
  // Miso
  '16112': [198, 12.79, 6.01, 1.025, 25.37, 5.4, 3728],
  // Tofu, firm, prepared with calcium sulfate and magnesium chloride (nigari)
  '16126': [78, 9.04, 4.17, 0.793, 2.85, 0.9, 12],
  // Lentils, pink or red, raw
  '16144': [358, 23.91, 2.17, 0.379, 63.1, 10.8, 7],
  // Chickpea flour (besan)
  '16157': [387, 22.39, 6.69, 0.693, 57.82, 10.8, 64],
  // MORI-NU, Tofu, silken, soft
  '16161': [55, 4.8, 2.7, 0.357, 2.9, 0.1, 5],
  // Soymilk (all flavors), unsweetened, with added calcium, vitamins A and D
  '16222': [33, 2.86, 1.61, 0.206, 1.74, 0.5, 37],
  // Peanuts, all types, dry-roasted, without salt
  '16390': [587, 24.35, 49.66, 7.723, 21.26, 8.4, 6],
  // Peanut butter, smooth style, without salt
  '16398': [598, 22.21, 51.36, 10.325, 22.31, 5, 17],
  // Soy sauce made from soy and wheat (shoyu), low sodium
  '16424': [57, 9.05, 0.3, 0.035, 5.59, 0.7, 3598],
  // Bread, pita, whole-wheat
  '18042': [262, 9.8, 1.71, 0.147, 55.89, 6.1, 527],
  // Bread, rye
  '18060': [259, 8.5, 3.3, 0.626, 48.3, 5.8, 603],
  // Bread, whole-wheat, commercially prepared
  '18075': [252, 12.45, 3.5, 0.722, 42.71, 6, 455],
  // Tortillas, ready-to-bake or -fry, corn
  '18363': [218, 5.7, 2.85, 0.453, 44.64, 6.3, 45],
  // Leavening agents, baking powder, double-acting, straight phosphate
  '18370': [51, 0.1, 0, 0, 24.1, 0.2, 7893],
  // Cocoa, dry powder, unsweetened
  '19165': [228, 19.6, 13.7, 8.07, 57.9, 37, 21],
  // Honey
  '19296': [304, 0.3, 0, 0, 82.4, 0.2, 4],
  // Syrups, maple
  '19353': [260, 0.04, 0.06, 0.007, 67.04, 0, 12],
  // Barley, pearled, raw
  '20005': [352, 9.91, 1.16, 0.244, 77.72, 15.6, 9],
  // Buckwheat flour, whole-groat
  '20011': [335, 12.62, 3.1, 0.677, 70.59, 10, 11],
  // Bulgur, dry
  '20012': [342, 12.29, 1.33, 0.232, 75.87, 12.5, 17],
  // Corn grain, yellow
  '20014': [365, 9.42, 4.74, 0.667, 74.26, 7.3, 35],
  // Cornmeal, whole-grain, yellow
  '20020': [362, 8.12, 3.59, 0.505, 76.89, 7.3, 35],
  // Cornstarch
  '20027': [381, 0.26, 0.05, 0.009, 91.27, 0.9, 9],
  // Couscous, dry
  '20028': [376, 12.76, 0.64, 0.117, 77.43, 5, 10],
  // Quinoa, uncooked
  '20035': [368, 14.12, 6.07, 0.706, 64.16, 7, 5],
  // Rice, brown, long-grain, raw
  '20036': [367, 7.54, 3.2, 0.591, 76.25, 3.6, 5],
  // Wheat flour, whole-grain
  '20080': [340, 13.21, 2.5, 0.43, 71.97, 10.7, 2],
  // Noodles, japanese, soba, dry
  '20114': [336, 14.38, 0.71, 0.136, 74.62, null, 792],
  // Pasta, whole-wheat, dry
  '20124': [352, 13.87, 2.93, 0.428, 73.37, 9.2, 6],
  // Rice noodles, dry
  '20133': [364, 5.95, 0.56, 0.153, 80.18, 1.6, 182],
  // Semolina, unenriched
  '20466': [360, 12.68, 1.05, 0.15, 72.83, 3.9, 1],
} satisfies Record<string, NutrientRow>;

export type UsdaId = keyof typeof USDA_NUTRIENTS;
