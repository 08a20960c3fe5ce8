import type { Shelf } from './shelf';

export const food: Shelf = {
  cooking: `
Cooking +eating: cook, chef, culinary, culinary arts, cookery, recipes, making food, make food, making dinner, cooking food, meal prep, meal prepping, cookbooks
Baking +sweets: bake, sourdough, making bread, bread making, ~bread, baking cookies, baking cakes, bake cookies, making desserts, making cookies, bake cakes
Cake decorating +sweets: decorating cakes, cookie decorating
Preserving: canning, pickling, fermenting
Barbecue +eating: bbq, barbeque, grilling, grill, smoking meat, cookouts
Hosting +friends: dinner parties, charcuterie, ~entertaining
Vegetarian food +eating: vegetarian, vegan, vegan food, veganism, plant based`,
  eating: `
Food +cooking +sweets: eating, eat, foodie, snacks, snacking, trying new foods, food runs, cuisine, street food
Restaurants: eating out, eat out, dining out, ~dining, out to eat, going out to eat, go out to eat, out to dinner, out for dinner, food trucks, food spots, places to eat, fine dining
Brunch: breakfast
Pizza
Sushi
Mexican food: tacos, burritos, chipotle, tex mex
Italian food: pasta
Asian food: ramen, pho, thai food, chinese food, japanese food, korean food, korean bbq, kbbq, hot pot, dumplings, dim sum
Indian food: biryani
Burgers: fast food, chick fil a, in n out
Chicken wings: ~wings, fried chicken
Seafood: crawfish
Steak
Spicy food: hot sauce
~Cheese
Farmers markets +shopping`,
  sweets: `
Desserts +eating: sweets, sweet treats, ~cookies, ~cake, cupcakes, pastries, donuts, ~candy, bakeries, confectionery, macarons
Ice cream +eating: gelato, froyo
Chocolate +eating`,
  drinks: `
Coffee: espresso, lattes, cold brew, starbucks, dunkin, caffeine, barista, run on coffee, running on coffee, run on caffeine, running on caffeine
Coffee shops +eating: cafes, cafe hopping
Tea: chai
Matcha
Boba: bubble tea, boba tea, milk tea
Smoothies: acai, acai bowls
Wine: wine tasting, wineries
Craft beer: beer, breweries, homebrewing, brewing beer
Cocktails: mixology, bartending, mocktails, whiskey, bourbon`,
};

export const social: Shelf = {
  friends: `
Time with friends +going-out +family: friends, hanging out, hang out, hanging with friends, ~mates, socializing, socialising, socialize, socialise, being social, social activities, social life, friendship, besties, buddies, social gatherings, get togethers, roaming with friends
Meeting people +going-out: meet people, meetups, meeting new people, meet new people, making friends, make friends, making new friends, make new friends, ~people, interacting with people
Conversation: ~talking, chatting, yapping, talking to people, deep talks, texting, ~chat, gossiping, ~communication
People watching: watching people
Greek life +campus: sisterhood, brotherhood`,
  family: `
Family: family time, my sisters, my brothers, my parents, grandparents, ~kids, my kids, my children, ~children, grandkids, grandchildren, siblings, parenting, my wife, my husband, my son, my daughter, nieces, nephews, loved ones, being a mom, being a dad, being a parent, being a mother, being a grandma, grandson, granddaughter, my baby
Time with a partner +friends: my girlfriend, my boyfriend, my partner, my fiance, my fiancee, date nights, ~dating
Genealogy +history: family history, ancestry`,
  'going-out': `
Going out +friends: go out, nightlife, nights out, clubbing, ~bars, bar hopping, ~pubs, ~drinking
Parties +friends: partying
Event planning +campus: party planning, planning events, planning parties, organizing events`,
  resting: `
Sleeping: sleep, naps, napping, sleeping in
Relaxing: relax, relaxation, chilling, ~chill, ~resting, lounging, bed rotting, alone time, time alone, me time, staying home, homebody, daydreaming, ~rest, taking rest, lying in bed, laying in bed`,
  home: `
Organizing: organising, ~organization, cleaning, tidying, decluttering, housework, chores, homemaking
DIY +making +crafts: do it yourself, home improvement, home renovation, renovating, fixing things, upcycling, flipping furniture, furniture restoration, home repair, home projects, house projects, remodeling`,
  collecting: `
~Collecting: collectibles, funko pops, action figures, figurines
Coin collecting: ~coins, collecting coins, numismatics
Stamp collecting: ~stamps, collecting stamps, philately
Antiques +shopping: antiquing, estate sales`,
};

export const style: Shelf = {
  shopping: `
Shopping +fashion: ~shop, to shop, ~mall, retail therapy, target runs, bargain hunting, couponing
Thrifting +fashion: thrift, thrift stores, thrift shopping, thrift shops, vintage clothes, vintage clothing, vintage shopping, flea markets, depop, garage sales, yard sales`,
  fashion: `
Fashion +beauty: clothes, clothing, outfits, ~style, ~styling, dressing up, streetwear, dress up
Fashion design +design +needlecraft: designing clothes, fashion designing
Sneakers +collecting: sneakerhead, ~shoes, jordans, tennis shoes, basketball shoes, running shoes
Watches +collecting: horology
Jewelry: jewellery
~Modeling: ~modelling
Pageants +beauty
Tattoos +visual-art: piercings`,
  beauty: `
Makeup +fashion: cosmetics, ~beauty, sephora, beauty products
Skincare
Nail art: ~nails, doing nails, manicures, painting nails, painting my nails, nail polish
Hair styling: ~hair, doing hair, hair care, braiding, barbering, cutting hair
Fragrance: perfume, cologne`,
};

export const animals: Shelf = {
  animals: `
Animals +nature: wildlife, zoos, zoology
Pets: pet care
Dogs: puppies, doggos, pups, dog mom, dog dad, dog walking, walking my dog, walking the dog, walking dogs, walk my dog, dog training, golden retrievers, corgis
Cats: kittens, kitties, cat mom, cat dad
Horses: horseback riding, horse riding, riding horses, ride horses, horseback, equestrian, ~riding, dressage
Rodeo: barrel racing, bull riding
Aquariums: fishkeeping, fish tanks, aquascaping
Reptiles: snakes, lizards, geckos, turtles, bearded dragon
Insects: ~bugs, entomology
Rabbits: bunnies
Hamsters
Pet birds: parrots, budgies, cockatiels
Marine life +seaside: marine biology, marine bio, sharks, whales
Animal rescue +volunteering: animal shelter, animal welfare, fostering dogs, fostering cats, fostering animals, animal rights
Veterinary medicine +medicine: pre vet, veterinary`,
};

export const travel: Shelf = {
  trips: `
Travel +cultures: traveling, travelling, traveler, traveller, ~trips, vacations, vacationing, sightseeing, tourism, wanderlust, new places, visiting places, exploring new places, seeing the world, see the world, new countries, new cities, going abroad, couch surfing, travel abroad, ~touring, ~holidays
Road trips +motors: road tripping, van life, rving
~Exploring +trails: ~explore, ~adventure, adventuring, exploring the city, urban exploring, urbex, roaming, wandering
Study abroad +cultures: studying abroad
Theme parks: amusement parks, roller coasters, disneyland, disney world, universal studios, six flags
Cruises`,
  cultures: `
Languages: learning languages, language learning, foreign languages, linguistics, duolingo, polyglot
Cultures: ~culture, world cultures
Geography +history: ~maps, geoguessr
~Spanish: learning spanish, speaking spanish
~French: learning french
~German: learning german
~Italian: learning italian
~Japanese +asian-pop: learning japanese, ~japan, japanese culture
~Korean +asian-pop: learning korean, ~korea, korean culture
~Chinese: mandarin, learning chinese
~Portuguese: learning portuguese
~Arabic: learning arabic
~Russian: learning russian
~Hindi: learning hindi
~English +books: learning english
Sign language: asl, american sign language`,
  motors: `
Cars: automotive, automobiles, sports cars, car meets, car shows, working on cars, fixing cars, jdm, ~trucks, ~mechanics, car repair, auto repair, restoring cars
Driving +trips: ~drive, long drives, night drives, driving around, car riding, car rides, car driving, long rides
Motorcycles: motorbikes, motorcycling, riding motorcycles, motorcycle riding, harleys
Off-roading +trails: off road, atv, four wheeling, four wheelers, jeeps, mudding, overlanding
Dirt biking: dirt bikes, motocross
Go-karting: go karts, karting
Aviation +engineering: ~flying, planes, airplanes, ~pilot, plane spotting
Railways: railroads, ~trains`,
};
