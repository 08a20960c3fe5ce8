import type { Shelf } from './shelf';

export const music: Shelf = {
  listening: `
Music +playing-music +singing: listening to music, listen to music, listening music, ~songs, listening to songs, listening songs, spotify, playlists, making playlists, ~tunes, hearing songs, hearing music
Concerts +going-out: live music, gigs, live shows, live bands
Music festivals +going-out: ~festivals, coachella, lollapalooza, bonnaroo
Vinyl records +collecting: vinyl, ~records, record collecting, collecting records, collecting vinyl
~Rock: rock music, rock and roll, rock n roll, hard rock, rock bands, grunge, nirvana, foo fighters
Classic rock: beatles, led zeppelin, pink floyd, fleetwood mac, ac/dc, rolling stones, grateful dead
Indie music: ~indie, indie rock, indie pop, ~alternative, alternative music, alt rock, alternative rock, arctic monkeys, tame impala, phoebe bridgers, radiohead, hozier
~Pop: pop music, ariana grande, harry styles, olivia rodrigo, sabrina carpenter, billie eilish, chappell roan, dua lipa, one direction, lana del rey, lady gaga
Taylor Swift: swiftie, tswift, eras tour
Hip-hop: rap, ~drake, kendrick lamar, kanye, travis scott, j cole, eminem, tyler the creator
R&B: rnb, ~soul, soul music, rhythm and blues, sza, frank ocean, beyonce, the weeknd, motown
Country music: ~country, morgan wallen, zach bryan, luke combs, dolly parton, chris stapleton
Jazz
~Blues: blues music
Classical music +ensembles: ~classical, mozart, beethoven, chopin
EDM: electronic music, house music, ~house, techno, dubstep, rave, raving, dance music, dnb
~Metal: heavy metal, metal music, death metal, metalcore, metallica
Punk: punk rock, pop punk, emo
K-pop +asian-pop: bts, blackpink, stray kids, korean music
J-pop +asian-pop: vocaloid, japanese music
Latin music: reggaeton, bad bunny, corridos
Reggae: bob marley, dancehall
Afrobeats: amapiano
Folk music: ~folk, bluegrass, americana, noah kahan
Lo-fi
~Funk: disco
Opera +stage
Worship music +faith: gospel music, ~gospel, christian music, worship team, worship band`,
  'playing-music': `
Playing music +listening: play music, musician, ~instruments, musical instruments, playing instruments, playing an instrument, play an instrument
Guitar: guitarist, electric guitar, acoustic guitar
Bass guitar: ~bass, bassist, playing bass, play bass
Piano: pianist, ~keyboard, playing keyboard
Drums: drumming, drummer, percussion
Ukulele: uke, ukelele
Banjo: mandolin
Harmonica
Accordion
Songwriting +writing: writing songs, write songs, writing music, write music, composing, composing music, music composition, songwriter
Music production +listening: producing music, produce music, making music, make music, making beats, beatmaking, ableton, fl studio, ~producing, audio engineering, synthesizers
DJing +listening: dj, deejay
Music theory`,
  ensembles: `
Violin +playing-music: violinist, fiddle
Viola +playing-music
Cello +playing-music: cellist
Flute +playing-music
Clarinet +playing-music
Oboe +playing-music
Bassoon +playing-music
Saxophone +playing-music: sax
Trumpet +playing-music
Trombone +playing-music
Tuba +playing-music
French horn +playing-music
Harp +playing-music
~Band +playing-music: in a band, concert band, jazz band, pep band
Marching band +playing-music: drumline, drum corps
Orchestra: symphony`,
  singing: `
Singing +playing-music: sing, singer, singing in the car, vocals, singing songs, voice lessons
Choir: chorus, show choir, glee club
A cappella: acapella
Karaoke +going-out
Rapping: freestyling, beatboxing`,
};

export const arts: Shelf = {
  'visual-art': `
Art +crafts +design: artist, artwork, fine art, visual art, making art, artsy, being creative, ~creativity, ~creative
Drawing: draw, sketching, sketch, doodling, doodle, illustration, illustrating, fanart
Painting: paint, painter, watercolor, watercolour, watercoloring, acrylics, oil painting
Digital art +design: computer graphics, digital drawing, digital painting, procreate, pixel art
Coloring: colouring, coloring books, colouring books
Calligraphy: hand lettering, lettering
Henna +beauty: mehndi
Sculpture +crafts: sculpting
Street art: graffiti, murals
Printmaking: screen printing, linocut
Museums +history: art museums, art galleries, ~galleries, exhibitions
Art history +history
Animation +filmmaking: animating`,
  design: `
~Design: designing
Graphic design +visual-art: photoshop, typography, canva
Interior design +home: decorating, home decor, ~decor, interior decorating, interior decoration
Architecture
UX design +software: ux, ui, ui design, user experience, product design, figma
3D modeling +making: 3d modelling, blender, cad, 3d art, 3d design`,
  filmmaking: `
Photography +visual-art: photographer, photos, taking photos, taking pictures, take pictures, taking pics, ~pictures, ~cameras, film cameras, photographing, photographs, film photography, photo editing, photoshoots, clicking pictures, capturing moments, bird photography
Filmmaking +movies: making films, making movies, videography, cinematography, short films, film production, ~filming, ~directing
Video editing: editing videos, ~editing
Content creation +online: making videos, video making, vlogging, content creator, creating content, making tiktoks, making youtube videos, youtuber, influencing, youtubing, making reels`,
  crafts: `
Crafts +needlecraft: crafting, arts and crafts, arts n crafts, crafty, handicrafts, cricut, making things, making stuff, quilling, resin art
Pottery +visual-art: ceramics, ~clay
Jewelry making: making jewelry, jewellery making, making jewellery, beading, friendship bracelets, making bracelets, bracelet making
Scrapbooking: scrapbook, collage, collaging, card making
Origami: papercraft
Candle making: making candles
Soap making: making soap
Miniatures +tabletop: miniature painting, painting miniatures, model building, model making, model kits, scale models, gunpla, model trains, model airplanes, model planes, model cars, model ships
Diamond painting: diamond art
Glassblowing: stained glass
Leatherwork: leatherworking, leathercraft
Cosplay +asian-pop +needlecraft: cosplaying, costume making`,
  needlecraft: `
Crochet +crafts: crocheting, amigurumi
Knitting +crafts: knit, knitter
Sewing +crafts: sew, making clothes, dressmaking, stitching, tailoring, sew clothes
Embroidery +crafts: embroidering, cross stitch, cross stitching, needlepoint
Quilting: quilt
~Weaving: macrame`,
  stage: `
Theater: theatre, ~drama, drama club, theater kid, performing arts, ~performing, stage crew, watching plays, seeing plays
Musicals +singing: musical theater, musical theatre, broadway, show tunes
Acting: ~act, actor, actress, voice acting
Improv +comedy: sketch comedy
Stand-up comedy +comedy: standup, comedy shows, comedians
Magic tricks: ~magic, card tricks, magician
Juggling: juggle`,
  dance: `
Dance +stage: dancing, dancer, choreography, dance team
Ballet: ballerina
Hip-hop dance: hip hop dancing, breakdancing, street dance
Contemporary dance: modern dance, lyrical dance, jazz dance
Tap dance: tap dancing, ~tap
Latin dance: ~salsa, salsa dancing, salsa dance, bachata, tango
Ballroom dance: ballroom, ballroom dancing
Swing dance: swing dancing, lindy hop
Line dancing: line dance, two stepping, country dancing
Indian dance: bhangra, bollywood dance, bharatanatyam, garba, kathak
Step team: ~stepping
Irish dance: irish dancing
Folk dance: folk dancing
Belly dance: belly dancing`,
  writing: `
Writing +books: write, writer, creative writing, writing stories, write stories, story writing, writing fiction, writing novels, writing a novel, writing a book, writing books, short stories, storytelling, worldbuilding, book writing
Poetry +books: poems, poet, spoken word, writing poetry, writing poems, write poetry
Journaling +wellbeing: journal, journalling, bullet journaling, diary
Blogging +online: blog, blogger, writing blogs, substack
Journalism +current-affairs: school newspaper, student newspaper, yearbook, broadcasting
Screenwriting +filmmaking: writing scripts, playwriting
Fan fiction +books: fanfic, ao3, wattpad`,
};

export const screen: Shelf = {
  movies: `
Movies +television: film, cinema, cinephile, movie nights, movie marathons, movie buff, film buff, letterboxd, movie theater, movie theatre, a24, indie films
Horror movies: horror, scary movies, horror films
Rom-coms: romantic comedies, romance movies, chick flicks
Action movies: action films
Documentaries +television: docuseries
Animated movies +animated: pixar, animated films, dreamworks
Disney +animated: disney movies
Bollywood: hindi movies
Classic movies: old movies, classic films`,
  television: `
TV +movies: television, tv shows, ~shows, ~series, tv series, web series, watching shows, watch shows, watching series, netflix, hulu, hbo, disney plus, binge watching, binging, channel surfing, bingeing, tv dramas, watching dramas, watch dramas, ~entertainment, telly, breaking bad, stranger things, greys anatomy, gilmore girls, gossip girl, outer banks, bridgerton, squid game, ~succession, serials, soap operas, telenovelas, watching soaps
Reality TV: reality shows, reality television, the bachelor, the bachelorette, love island, ~survivor, real housewives, kardashians, love is blind, dancing with the stars, drag race, trash tv
Sitcoms +comedy: the office, parks and rec, new girl, seinfeld, modern family, brooklyn 99, how i met your mother, watching friends
K-dramas +asian-pop: korean dramas, asian dramas, cdramas, chinese dramas
Cooking shows +cooking: baking shows, food network, bake off, masterchef
True crime +audio: crime shows, crime documentaries, true crime podcasts, true crime pods, criminal minds
Game shows +puzzles: jeopardy
~Comedy +comedy: comedy movies, snl, ~humor, ~jokes, making people laugh, ~laughing`,
  animated: `
Anime +asian-pop +television: naruto, one piece, attack on titan, demon slayer, jujutsu kaisen, dragon ball, studio ghibli, ghibli
Manga +asian-pop +books: manhwa, webtoons, light novels
Cartoons +television: spongebob, rick and morty, simpsons, family guy, south park, avatar the last airbender
Comics +books +fandoms: comic books, graphic novels`,
  fandoms: `
Marvel +movies: mcu, avengers, spiderman
Superheroes +movies: batman, superman, dc comics
Star Wars +movies: mandalorian
Star Trek +television: trekkie
Harry Potter +books: hogwarts, potterhead
The Lord of the Rings +books: lord of the rings, lotr, tolkien, hobbit
Game of Thrones +television: house of the dragon
Sci-fi +books +movies: science fiction, time travel, ~dune, doctor who, dr who`,
  online: `
YouTube +television: watching videos, watch videos, ~videos, youtube videos, vlogs, video essays
Social media: instagram, insta, snapchat, twitter, facebook, pinterest, tumblr, scrolling, doomscrolling, social networking, ~reels, on my phone, surfing social media, surfing on social media, facebooking, whatsapp, playing on my phone
TikTok
Browsing the internet: ~internet, surfing the internet, surf the internet, surfing the web, surf the web, surfing the net, surf the net, surfing internet, surfing web, surfing net, surfing online, surfing on the internet, internet surfing, web surfing, net surfing, ~browsing, browsing the web, web browsing, internet browsing, browsing internet, reddit, wikipedia, net browsing, surfing on internet
Memes +comedy
Livestreaming +video-games: twitch, ~streaming, streamers, vtubers, watching streams
Pop culture +television: celebrities, celebrity gossip`,
  audio: `
Podcasts +listening: podcasting, ~pods
~Radio +listening: npr, college radio`,
};

export const games: Shelf = {
  'video-games': `
Gaming +tabletop: video games, video gaming, esports, gamer, ~games, playing games, play games, computer games, multiplayer games, racing games, car racing games, pc games, online games, mobile games, console games, indie games, xbox, playstation, ps4, ps5, ~steam, gta, grand theft auto, red dead, roblox, genshin, genshin impact, among us, clash royale, clash of clans, pc gaming, computer gaming, mobile gaming, switch games, playing computer, playing pc
Minecraft: terraria
Fortnite
Call of Duty: ~cod, warzone
League of Legends: ~league, tft
Dota: dota 2
Valorant
Shooter games: fps, first person shooters, counter strike, csgo, cs2, overwatch, apex legends, ~apex, ~halo, rainbow six, pubg, free fire, pubg mobile
Rocket League
Sports video games +watching-sports: fifa, madden, 2k, nba 2k, ea fc, efootball, pro evolution soccer
Nintendo: nintendo switch, mario, mario kart, zelda, legend of zelda
Super Smash Bros: smash bros, ~smash, smash ultimate
Pokémon +cards: pokemon go
Cozy games: animal crossing, stardew valley, stardew, sims
Role-playing games: rpg, jrpg, mmo, mmorpg, skyrim, elden ring, final fantasy, world of warcraft, baldurs gate, dark souls, witcher, runescape, role playing
Strategy games +tabletop: age of empires, starcraft, civ
Fighting games: street fighter, tekken, mortal kombat
Retro games: retro gaming, arcade, arcade games, pinball
Virtual reality +gadgets: vr`,
  tabletop: `
Board games +cards: board gaming, ~board, tabletop games, tabletop gaming, ~tabletop, game nights, indoor games, carrom, catan, settlers of catan, monopoly, party games, ludo
Dungeons & Dragons +fandoms: d&d, dnd, dungeons n dragons, ttrpg, tabletop rpg, pathfinder, dungeon master
Warhammer: warhammer 40k, wargaming
Chess +puzzles
Checkers
Backgammon
Bingo
Mahjong
Dominoes
Foosball +precision-sports: table football, table soccer
Air hockey +precision-sports
LARP: larping
Renaissance fairs +fandoms: ren faire`,
  cards: `
Card games +tabletop: ~cards, playing cards, play cards, uno, euchre, ~spades, rummy, solitaire, cribbage, ~bridge
Poker: texas holdem
Casino games: blackjack, casino, gambling
Magic the Gathering +tabletop: mtg, magic:the gathering
Trading cards +collecting: trading card games, tcg, yugioh, pokemon cards, baseball cards, sports cards`,
  puzzles: `
Puzzles +tabletop: jigsaw, jigsaw puzzles, puzzling, solving puzzles, puzzle games, brain teasers, riddles, brain games, mind games
Crosswords: crossword puzzles
Word games: wordle, scrabble, nyt games, word searches, word puzzles, word finds
Sudoku
Rubik's cubes: rubiks, rubix cube, speedcubing, cubing
Trivia +going-out: trivia nights, pub quiz, quiz bowl, quizzes, quizzing
Escape rooms
Lego +making +collecting: building legos`,
};
