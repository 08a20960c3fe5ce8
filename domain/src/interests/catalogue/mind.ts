import type { Shelf } from './shelf';

export const learning: Shelf = {
  books: `
Reading +writing +studying: read, reader, books, reading books, novels, bookworm, literature, ~fiction, kindle, booktok, goodreads, bookstores, ~libraries, ebooks, story books
Book clubs
Audiobooks +audio: audible
Fantasy books +fandoms: ~fantasy, fantasy novels, romantasy, acotar, percy jackson, brandon sanderson
Romance novels: ~romance, romance books, colleen hoover
Mysteries: mystery novels, mystery books, thrillers, crime novels, detective novels, agatha christie, stephen king
Nonfiction: biographies, memoirs
Classic literature: ~classics, jane austen, shakespeare
Historical fiction +history`,
  studying: `
~Learning: ~learn, learning new things, learn new things, learning new skills, learning something new, ~knowledge, gaining knowledge
Studying: ~study, academics, ~school, self study
Research +science: researching
Problem solving +puzzles +software: solving problems, solve problems
Trying new things +trips: try new things, new experiences, discovering new things, exploring new things`,
  science: `
Science +studying: ~stem
Astronomy: ~space, outer space, nasa, astrophysics, space exploration, cosmology
Biology +medicine: ~bio, genetics, microbiology, botany, ecology
Chemistry: chem, biochemistry
Physics: quantum physics, quantum mechanics
Math +data: mathematics, calculus, algebra
Geology +nature: earth science
~Weather: meteorology, storm chasing
Dinosaurs: paleontology`,
  medicine: `
Medicine +science: pre med, healthcare, anatomy, emt, dentistry, pharmacy
Nursing
Public health: global health
Sports medicine +training: kinesiology, physical therapy, exercise science, athletic training`,
  mind: `
Psychology +science: psych, human behavior
Neuroscience +science +medicine
Philosophy +history: stoicism, ethics
Sociology: anthropology
Criminology: forensics, criminal justice, forensic science`,
  history: `
History +books: history buff, ww2, wwii, roman empire, military history
Archaeology: archeology
Mythology +books: folklore, myths`,
  'current-affairs': `
Politics +history: political science, poli sci, ~government, public policy, elections
News: current events, current affairs, newspapers, reading the news, reading news
International relations +cultures: geopolitics, foreign policy, international affairs
~Law: pre law, law school
Debate +speaking: debating, speech and debate
Model UN +speaking: mun, model united nations
Mock trial +speaking: moot court`,
};

export const technology: Shelf = {
  software: `
Coding +gadgets: ~code, to code, programming, programmer, coder, computer programming, software, software development, software engineering, writing code, leetcode, ~python, ~java, javascript, typescript, c++, c#
Computer science: comp sci, ~cs, algorithms
Web development: web dev, web design, building websites, making websites, ~websites, frontend, backend
App development: app dev, building apps, making apps, mobile development, android development, ios development
Game development +video-games: game dev, game design, making games, making video games, developing games, modding
Cybersecurity: ~hacking, ethical hacking, infosec, ctf, ~security, cryptography
Hackathons
Side projects +making: personal projects
Open source: linux, github
Cloud computing: devops, aws`,
  data: `
AI +software: artificial intelligence, machine learning, ml, deep learning, chatgpt, llm, nlp, computer vision
Data science +software: ~data, data analysis, data analytics, ~analytics, statistics, ~stats, data visualization, data visualisation, data mining
Databases +software: sql`,
  gadgets: `
Technology +software +engineering: tech, gadgets, ~innovation, information technology, smartphones
Computers +software: ~pc
PC building +video-games: building pcs, building computers, build computers, build pcs, computer building, computer hardware, ~hardware, homelab
Mechanical keyboards
Drones +filmmaking: flying drones, rc cars, rc planes`,
  engineering: `
Engineering +making +science
Robotics +software: robots
Electronics +gadgets: arduino, raspberry pi, circuits, soldering, ham radio, iot, internet of things, embedded systems
Rocketry: model rockets, ~rockets, aerospace`,
  making: `
3D printing +engineering: 3d printer
Woodworking +crafts: woodwork, woodturning, carpentry, wood carving, whittling, building furniture, making furniture
Metalworking: welding, blacksmithing, machining
Tinkering +engineering: building things, building stuff, build things, inventing`,
};

export const business: Shelf = {
  money: `
Investing: invest, investments, stocks, stock market, stock trading, ~trading, day trading, options trading, forex, share market
Finance +enterprise: investment banking, banking, ~money, making money, personal finance, budgeting, earning money
Crypto: cryptocurrency, bitcoin, blockchain, nft, web3
Real estate +enterprise
Economics +current-affairs: econ
Accounting`,
  enterprise: `
Business +money: ~management
Entrepreneurship: entrepreneur, startups, small business, side hustles, starting a business, own business
Marketing: advertising, branding, public relations, social media marketing
Consulting: case competitions
~Sales
Reselling +shopping: ecommerce, dropshipping, etsy
Networking
Sports management +watching-sports: sports business, sports marketing, sports analytics`,
  speaking: `
Public speaking: toastmasters, ~speech
Leadership +campus +enterprise`,
};

export const faith: Shelf = {
  faith: `
Faith: religion, god, prayer, praying, pray, ~worship
Church
Christianity: jesus, ~christ, following christ, christian faith
Bible study: bible, scripture, reading the bible, reading my bible, devotionals, ~small group, bible reading
Campus ministry: young life, cru, fca, intervarsity, youth group, ~ministry
Catholicism: catholic, ~mass, newman center
Judaism: jewish life, hillel, chabad, shabbat
Islam: quran, mosque, muslim student association
Hinduism
Buddhism +spirituality
Sikhism: gurdwara
Mission trips +volunteering: missionary work
Theology +mind`,
  spirituality: `
Spirituality +faith +wellbeing: manifesting, spiritual growth
Astrology: zodiac, horoscopes, zodiac signs
Tarot: tarot cards, tarot reading, reading tarot
Palm reading: palmistry
Crystals
The paranormal: paranormal, ghost hunting, ~ghosts`,
};

export const service: Shelf = {
  volunteering: `
Volunteering: volunteer, volunteer work, community service, ~service, giving back, helping others, helping people, help people, help others, community work, social work, social service, key club, red cross, nonprofits, community involvement
Philanthropy: charity, charity work, fundraising, fundraisers, st jude, relay for life
Dance Marathon: thon
Habitat for Humanity
Food banks: food pantry, soup kitchen, food drives
Special Olympics: best buddies
Firefighting: firefighter, first responder
Lifeguarding +water-sports: lifeguard`,
  teaching: `
Teaching: teach, ~education
Tutoring +volunteering: tutor
Mentoring +volunteering: mentor, mentorship, big brothers big sisters
Coaching: ~coach
Working with kids +family: working with children, babysitting, nannying, childcare
Summer camp: camp counselor, camp counseling`,
  causes: `
Sustainability +nature: environment, environmentalism, climate, climate change, conservation, recycling, renewable energy
Activism +current-affairs +volunteering: social justice, advocacy, human rights, civil rights, social issues
Women's rights: feminism, womens empowerment
LGBTQ advocacy: lgbtq, lgbt`,
  campus: `
Student government +current-affairs: student council, sga, stuco
ROTC: jrotc, ~military, ~army, ~navy, air force
Campus involvement: getting involved, orientation leader, tour guide, student ambassador`,
};
