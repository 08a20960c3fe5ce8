import type { Shelf } from './shelf';

export const sport: Shelf = {
  'team-sports': `
Sports +watching-sports +racket-sports +precision-sports +training +running +water-sports +combat-sports: athletics, athlete, team sports, ball sports, outdoor games, ~ball games, sporty, sporting
Basketball +watching-sports: hoops, bball, hooping, hooper, shooting hoops, ~ball is life, nba, wnba, march madness, lakers, celtics, knicks, sixers, 76ers, golden state warriors, chicago bulls, miami heat, lebron, steph curry, caitlin clark
Football +watching-sports: american football, nfl, cfb, super bowl, ~chiefs, dallas cowboys, ~cowboys, philadelphia eagles, packers, steelers, 49ers, niners, ~patriots, buffalo bills, chicago bears, detroit lions, seahawks, broncos, bengals, quarterback
Soccer +watching-sports: futbol, futsal, footy, premier league, epl, la liga, champions league, mls, world cup, messi, ronaldo, arsenal, real madrid, barca, fc barcelona, man united, manchester united, man city, liverpool fc, chelsea fc, european football
Baseball +watching-sports: mlb, yankees, red sox, dodgers, ~cubs, mets, ~braves, astros, phillies
Softball: fastpitch, slowpitch
Volleyball: vball, volley, beach volleyball, sand volleyball
Hockey +winter-sports +watching-sports: ice hockey, nhl, bruins, blackhawks, red wings, maple leafs
Field hockey
Lacrosse: lax
Rugby
Cricket: ipl
Ultimate frisbee +yard-games: ~ultimate, frisbee
Flag football: touch football, powderpuff
Intramurals: intramural sports, im sports, rec sports, rec league
Gaelic football
Australian football: afl, aussie rules
Kabaddi
Kho kho
Handball
Netball
Dodgeball
Kickball
Throwball
Water polo +water-sports`,
  'watching-sports': `
Watching sports: watch sports, sports fan, espn, college sports, sporting events, sports games, ~game days, olympics
Fantasy football: fantasy nfl
Fantasy sports: fantasy basketball, fantasy baseball, fantasy hockey, fantasy soccer, fantasy premier league, fantasy league
Sports betting: parlays
Tailgating +going-out: tailgate
Formula 1 +motors: f1, formula one
Motorsports +motors: nascar, indycar, car racing, auto racing, drag racing, motogp, ~racing, ~drifting
Horse racing +animals: kentucky derby
Pro wrestling: wwe, aew, professional wrestling`,
  'racket-sports': `
Tennis: wimbledon
Pickleball
Badminton: shuttle badminton
Table tennis: ping pong
~Squash
Racquetball
Padel`,
  'precision-sports': `
Golf: golfing, golfer, pga, topgolf, driving range
Mini golf: putt putt, miniature golf
Disc golf +yard-games: frisbee golf, frolf, disk golf
Bowling: ~bowl
Billiards: ~pool, shooting pool, shoot pool, playing pool, play pool, snooker, 8 ball
Darts: dartboard
Axe throwing
Archery +field-sports
Curling +winter-sports`,
  'combat-sports': `
Martial arts: kung fu, aikido, krav maga, self defense, kendo, capoeira
Boxing: ~box
Kickboxing: muay thai
Wrestling: wrestle, wrestler
MMA: ufc, mixed martial arts
Jiu-jitsu: bjj, brazilian jiu jitsu, jujitsu
Karate
Taekwondo: tkd
Judo
Fencing`,
  'water-sports': `
Swimming +training: swim, swimmer, swimming pool, open water swimming, sea swimming
~Diving: springboard diving
Rowing +paddling: ~crew, rower
~Surfing +board-sports +seaside: ~surf, go surfing, going surfing, surfer, bodyboarding, boogie boarding, to surf
Wakeboarding +boats +board-sports: wakeboard, wakesurfing
Water skiing +boats: water ski
Water sports +boats: water activities
Windsurfing: kitesurfing, kiteboarding
Scuba diving +seaside: scuba, freediving, scuba dive
Snorkeling +seaside: snorkel, snorkelling`,
  'winter-sports': `
Skiing: ski, skier, cross country skiing, ~slopes
Snowboarding +board-sports: snowboard, snowboarder
Ice skating +skating: ice skate, figure skating, figure skater
Winter sports: snow sports, sledding, snowshoeing
Snowmobiling +motors: snowmobile`,
  skating: `
Skateboarding +board-sports: skateboard, skater, longboarding, longboard
Skating: ~skate
Roller skating: rollerblading, rollerblade, roller skate, inline skating, roller derby`,
  spirit: `
Cheerleading +dance: ~cheer, cheerleader, competitive cheer, cheer team, ~cheering
Gymnastics: gymnast, ~tumbling
Trampolining: trampoline
Color guard +ensembles: winter guard, baton twirling
Parkour +climbing: freerunning`,
  'yard-games': `
Spikeball: roundnet
Cornhole
Kite flying: kites, flying kites, fly kites
Yard games: lawn games, bocce, croquet, horseshoes, shuffleboard, lawn bowls`,
};

export const fitness: Shelf = {
  training: `
Gym: lifting, ~lift, lift weights, lifting weights, ~weights, weightlifting, powerlifting, deadlifting, bodybuilding, weight training, strength training, working out, workout, exercise, exercising, excercise, excercising, fitness, gym rat, gymming, keeping fit, keep fit, staying fit, getting fit, staying in shape, staying active, stay active, stay fit, keeping active, being active, physical activity, ~training, weightlift, home workouts
CrossFit
Calisthenics: pushups, pullups
Fitness classes +studio: hiit, orangetheory, workout classes, group fitness, aerobics, f45
Cardio +running: jump rope, stairmaster`,
  running: `
Running +training: ~run, runner, jogging, jog, i run, to run, for a run, on runs, for runs, run a lot, i run a lot, running a lot, run club, 5k, 10k, marathons, half marathons, ultramarathons, trail running, distance running
Track and field: ~track, track n field, run track, ran track, running track, sprinting, pole vault, hurdles
Cross country: xc, cross country running, run cross country
Triathlons +cycling: ironman, triathlete
Walking +trails: walk, hot girl walks, strolling, stroll, rambling, long walks`,
  cycling: `
Cycling +running: biking, bike, bicycle, bicycling, cyclist, ~cycle, bike riding, bike rides, riding bikes, riding my bike, road biking, bike driving
Mountain biking +trails: mountain bike, mtb
BMX +skating`,
  studio: `
Yoga +wellbeing: yogi, vinyasa
Pilates +training: reformer, solidcore
Barre +dance
Spin class +cycling: ~spin, ~spinning, soulcycle, peloton, indoor cycling
Zumba +dance
Aerial arts: aerial silks, pole fitness, acrobatics
Stretching`,
  wellbeing: `
Meditation: meditate, meditating, mindfulness, breathwork
Wellness +training: ~health, healthy living, healthy lifestyle, being healthy, keeping healthy, staying healthy, weight loss
Nutrition +cooking: healthy eating, eating healthy, healthy food
Mental health +mind
Self-care +beauty +resting: spa days, ~spa, massages
Self-improvement: personal development, personal growth, self help, self help books, self development, productivity, self reflection, motivational videos
Sauna: cold plunge, ice baths
Tai chi +studio: qigong`,
};

export const outdoors: Shelf = {
  trails: `
Hiking +nature: hike, hiker, trekking, trek, ~trails, hill walking, nature walks, bushwalking, mountain hiking
Camping +nature: ~camp, campfires, bonfires, glamping
Backpacking +trips: ~backpack
The outdoors +nature +field-sports +paddling: outdoors, outdoorsy, ~outside, being outside, be outside, going outside, go outside, getting outside, time outside, outdoor activities, outdoor stuff, outdoor sports, outdoor adventures, ~outdoor, outdoor recreation
National parks +trips: state parks
Mountains
Geocaching: orienteering, geocache
Scouting: boy scouts, girl scouts, eagle scout, ~scouts
Bushcraft: survival skills, wilderness survival`,
  climbing: `
Rock climbing +trails: climbing, ~climb, climber, rock climb, bouldering, climbing gym
Mountaineering +trails: mountain climbing, climbing mountains, ice climbing
Caving: spelunking
Slacklining: slackline
Skydiving: paragliding, bungee jumping, hang gliding, extreme sports, skydive, adventure sports`,
  paddling: `
Kayaking: kayak
Canoeing: canoe
Paddleboarding: paddleboard, stand up paddleboarding
Rafting: whitewater rafting, ~tubing`,
  boats: `
Boating: boat, pontoon
Sailing: sail, sailboat
Jet skiing: jet ski
Lake days +seaside +paddling: ~lake`,
  seaside: `
The beach +trips: beach, beach days, beach trips, ~ocean, ~sea
Sunbathing +resting: tanning, pool days, laying out`,
  'field-sports': `
Fishing +boats: ~fish, to fish, angling, bass fishing, ice fishing, fly fishing
~Hunting: go hunting, going hunting, turkey hunting, elk hunting, ~hunt, to hunt, bowhunting, deer hunting, duck hunting
Target shooting: ~shooting, skeet, skeet shooting, trap shooting, clay shooting, shooting range, ~guns, firearms, target practice
Paintball: paintballing
Airsoft: laser tag`,
  nature: `
Nature +trails: ~forests, ~woods, ~parks
Birdwatching +animals: birding, ~birds, watching birds
Stargazing +science: ~stars
Sunsets +seaside: sunrises
Picnics +friends
Hammocking +resting: hammock
Metal detecting +collecting
Foraging: mushroom hunting, mushroom picking, mycology
Rockhounding: collecting rocks, rock collecting, rock tumbling, fossils, fossil hunting, ~minerals`,
  plants: `
Gardening +nature: garden, gardener, growing vegetables, growing plants, planting, horticulture, yard work, landscaping, lawn care, growing flowers, flower gardening
Houseplants: plants, plant mom, plant dad, succulents, bonsai, indoor plants, plant care
~Flowers: flower arranging, floral design, floristry
Farming +animals: farm, agriculture, ffa, 4h, ranching, homesteading, raising chickens, keeping chickens
Beekeeping +animals: ~bees`,
};
