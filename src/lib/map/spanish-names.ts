const NAMES = `
  Abidjan=Abiyán, Abu Dhabi=Abu Dabi, Addis Ababa=Adís Abeba, Adelaide=Adelaida, Aleppo=Alepo, Alexandria=Alejandría,
  Algiers=Argel, Amman=Amán, Amsterdam=Ámsterdam, Antwerpen=Amberes, Athens=Atenas, Baghdad=Bagdad, Baku=Bakú,
  Basel=Basilea, Basrah=Basora, Beijing=Pekín, Belgrade=Belgrado, Bengaluru=Bangalore, Berlin=Berlín, Bern=Berna,
  Bologna=Bolonia, Bordeaux=Burdeos, Brasília=Brasilia, Brugge=Brujas, Brussels=Bruselas, Bucharest=Bucarest,
  Busan=Busán, Cairo=El Cairo, Cape Town=Ciudad del Cabo, Copenhagen=Copenhague, Damascus=Damasco, Dhaka=Daca,
  Dresden=Dresde, Dubai=Dubái, Dublin=Dublín, Edinburgh=Edimburgo, Fès=Fez, Florence=Florencia,
  Frankfurt am Main=Fráncfort, Genève=Ginebra, Genoa=Génova, Gent=Gante, Giza=Guiza, Göteborg=Gotemburgo,
  Guangzhou=Cantón, Guatemala City=Ciudad de Guatemala, Hamburg=Hamburgo, Hanoi=Hanói, Havana=La Habana,
  Ho Chi Minh City=Ciudad Ho Chi Minh, Indianapolis=Indianápolis, Isfahan=Isfahán, Istanbul=Estambul, İzmir=Esmirna,
  Jakarta=Yakarta, Jeddah=Yeda, Jerusalem=Jerusalén, Johannesburg=Johannesburgo, Kathmandu=Katmandú, Kharkiv=Járkov,
  Khartoum=Jartum, Kinshasa=Kinsasa, Kolkata=Calcuta, Köln=Colonia, Kraków=Cracovia, Kuwait City=Kuwait, Kyiv=Kiev,
  Kyoto=Kioto, Lisbon=Lisboa, Ljubljana=Liubliana, London=Londres, Los Angeles=Los Ángeles, Luxembourg=Luxemburgo,
  Marrakesh=Marrakech, Marseille=Marsella, Mecca=La Meca, Mexico City=Ciudad de México, Milan=Milán,
  Mogadishu=Mogadiscio, Montréal=Montreal, Moscow=Moscú, Mumbai=Bombay, Munich=Múnich, Muscat=Mascate, Nanjing=Nankín,
  Naples=Nápoles, New Delhi=Nueva Delhi, New Orleans=Nueva Orleans, New York City=Nueva York, Nice=Niza,
  Nürnberg=Núremberg, Odessa=Odesa, Paris=París, Philadelphia=Filadelfia, Phnom Penh=Nom Pen,
  Port-au-Prince=Puerto Príncipe, Porto=Oporto, Prague=Praga, Pyongyang=Pionyang, Reykjavík=Reikiavik,
  Rio de Janeiro=Río de Janeiro, Riyadh=Riad, Rome=Roma, Rotterdam=Róterdam, Saint Petersburg=San Petersburgo,
  Sanaa=Saná, Seoul=Seúl, Shanghai=Shanghái, Singapore=Singapur, Sofia=Sofía, Stockholm=Estocolmo,
  Strasbourg=Estrasburgo, Sydney=Sídney, Taipei=Taipéi, Tangier=Tánger, Tashkent=Taskent, Tbilisi=Tiflis,
  Tehran=Teherán, The Bronx=El Bronx, The Hague=La Haya, Thessaloníki=Salónica, Tokyo=Tokio, Tripoli=Trípoli,
  Tunis=Túnez, Turin=Turín, Ulan Bator=Ulán Bator, Venice=Venecia, Vienna=Viena, Vilnius=Vilna, Warsaw=Varsovia,
  Yangon=Rangún, Yaoundé=Yaundé, Yekaterinburg=Ekaterimburgo, Yerevan=Ereván, Zürich=Zúrich`;

/** The big cities that Spanish has its own name for, by their name in the atlas. */
export const spanishNames = (): Map<string, string> =>
  new Map(NAMES.split(',').map((pair) => pair.trim().split('=') as [string, string]));
