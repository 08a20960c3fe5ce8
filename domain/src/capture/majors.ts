import { wordsOf } from '../search/words';

/** Model-written. A major, then what students call it. A star marks one that is also a pastime. */
const TABLE = `Accounting: acct, accountancy
Actuarial Science: actuarial
Advertising
Aerospace Engineering: aero, aerospace
African American Studies
Agribusiness: ag business
Agriculture: ag
American Studies
Animal Science
Anthropology: anthro
Applied Mathematics: applied math
Architecture
*Art: fine arts, fine art, studio art
Art History
*Astronomy
Astrophysics
Athletic Training
*Aviation
Biochemistry: biochem
Bioengineering: bioe
Biology: bio, biological sciences
Biomedical Engineering: bme, biomed engineering
Biomedical Sciences: biomed, biomedical science
Business: biz
Business Administration: business admin, bba
Business Analytics
Chemical Engineering: cheme, chem e, chem eng, chem engineering
Chemistry: chem
Civil Engineering: civil, civil eng
Classics
Cognitive Science: cog sci, cogsci
Communications: comm, comms, communication, communication studies
Computer Engineering: compe, comp e, comp eng
Computer Science: cs, comp sci, compsci
Construction Management
*Creative Writing
Criminal Justice: crim justice
Criminology: crim
Cybersecurity: cyber security, cyber
*Dance
Data Science: data sci
Dietetics
Early Childhood Education
Economics: econ
Education: edu
Electrical Engineering: ee, electrical, electrical eng
Elementary Education: elementary ed, el ed
Engineering: engr
*English: english lit, english literature
*Entrepreneurship
Environmental Engineering
Environmental Science: env sci, enviro sci, enviro
Environmental Studies
Exercise Science: exercise sci
*Fashion Design
Fashion Merchandising: fashion merch
*Film: film studies
Finance
Food Science
Forensic Science: forensics
Forestry
*French
Gender Studies: womens studies
Genetics
Geography
Geology
*German
Government: gov
*Graphic Design
Health Sciences: health science, health sci
History
Hospitality Management: hospitality
Human Development: hdfs
Human Resources: hr
Industrial Design
Industrial Engineering
Information Systems: mis, management information systems, info systems
Information Technology: info tech
*Interior Design
International Business
International Relations: ir, international affairs, international studies, global studies
Journalism
Kinesiology: kines, kinese
Liberal Arts
Linguistics
Management: mgmt, business management
Marine Biology: marine bio
Marketing: mktg
Materials Science
Mathematics: math, maths
Mechanical Engineering: meche, mech e, mech eng, mechanical, mech engineering
Media Studies
Meteorology
Microbiology: microbio
Molecular Biology
*Music
Music Education: music ed
Neuroscience: neuro
Nuclear Engineering
Nursing: pre nursing, bsn
Nutrition
Petroleum Engineering
Pharmacy: pre pharm
Philosophy
*Photography
Physics
Political Science: poli sci, polisci, poly sci, polysci
Pre-Dental: predental, pre dent
Pre-Law: prelaw
Pre-Med: premed
Pre-Physical Therapy: pre pt
Pre-Vet: prevet
Psychology: psych
Public Health
Public Policy
Public Relations: pr
*Real Estate
Religious Studies: theology
Social Work
Sociology: soc
Software Engineering
*Spanish
Special Education: special ed
Speech Pathology: speech path
Sport Management: sports management
Statistics: stats
Supply Chain Management: supply chain
*Theater: theatre
Undecided: undeclared
Urban Planning
Zoology`;

export interface Major {
  name: string;
  /** "Music" alone is an interest; it takes "music major" to mean the major. */
  isPastime: boolean;
}

let byForm: Map<string, Major> | undefined;

/** Each major under every folded form of its name. */
export function majorsByForm(): ReadonlyMap<string, Major> {
  byForm ??= new Map(
    TABLE.split('\n').flatMap((row) => {
      const forms = row.replace('*', '').split(/[:,] /);
      const major = { name: forms[0] ?? row, isPastime: row.startsWith('*') };
      return forms.map((form) => [wordsOf(form).join(' '), major]);
    }),
  );
  return byForm;
}
