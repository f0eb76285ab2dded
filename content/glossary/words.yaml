# Korean words that occur inside names, with their English form. An empty value drops an honorific.
가경구년명: Jiaqing Year 9
가경원년명: Jiaqing Year 1
가공: Processing
가구: Furniture
가로수: Street Tree
가사집: Songbook
가상: Virtual
가상현실: Virtual Reality
가시연: Prickly Water Lily
가시연꽃: Prickly Water Lily
가시오가피: Siberian Ginseng
가야금: Gayageum
가요: Pop Song
가요제: Song Festival
가위: Scissors
가을: Autumn
가을걷이: Harvest
가족: Family
가족의달: Family Month
가죽: Leather
각궁: Horn Bow
각력암: Breccia
각판: Printing Woodblocks
간독: Letters
간독첩: Album of Letters
간이: Small
간척지: Reclaimed Land
간첩: Album of Letters
간평의: Astrolabe
간행: Published
갈대: Reed
갈치조림: Braised Hairtail
감귤: Tangerine
감귤꽃: Tangerine Blossom
감귤밭: Tangerine Orchard
감로탱: Nectar Ritual Painting
감로탱화: Nectar Ritual Painting
감상실: Listening Room
감성: Emotion
감실: Shrine Cabinet
감입곡류천: Incised Meander
감자: Potato
감자국: Gamjaguk
감지금니: Gold on Indigo Paper
감지은니: Silver on Indigo Paper
갑문: Lock Gate
갑옷: Armor
갑인자: Gabinja Type
갑주: Armor
갑주함: Armor Case
갑회도: Gathering Painting
강수욕장: River Beach
강습소: Training School
강씨: Kang Clan
강아지: Puppy
강원도: Gangwon-do
강원특별자치도: Gangwon
강원특별자치도립: Gangwon Provincial
강제동원: Forced Mobilization
개구리: Frog
개나리: Forsythia
개발: Development
개발사업: Development
개발원: Development Institute
개방: Open
개장: Opening
개천절: National Foundation Day
개합: Lidded Bowl
개항: Open Port
개항장: Open Port
객차: Passenger Car
갯돌: Pebble
갱도: Mine Tunnel
거꾸로: Upside-down
거래소: Exchange
거리극: Street Theater
거봉: Kyoho
거북: Turtle
거북배: Turtle Ship
거북선: Turtle Ship
거북이: Turtle
거석: Megalith
거실: Living Room
거장전: Masters Exhibition
건강: Health
건국대학교: Konkuk University
건륭: Qianlong
건물: Building
건조: Drying
건축: Architecture
건칠: Dry-lacquered
걷기: Walking
걸어가는: Walking
검정쌀: Black Rice
게송: Verses
게임장: Games Park
겨울: Winter
겨울방학: Winter Vacation
격납고: Hangar
결핵체: Concretions
겸: and
겹집: Double-row House
경계석: Boundary Stone
경관: Scenic
경기도: Gyeonggi-do
경기장: Stadium
경덕전등록: Transmission of the Lamp
경로당: Senior Center
경률이상: Selections from the Sutras and Vinaya
경상남도: Gyeongsangnam-do
경상북도: Gyeongsangbuk-do
경승지: Scenic Site
경씨: Gyeong Clan
경연대회: Contest
경영림: Managed Forest
경율이상: Selections from the Sutras and Vinaya
경장: Sutra Cabinet
경전: Scripture
경전철: Light Rail
경제: Economy
경제자유구역: Free Economic Zone
경주김문: Gyeongju Kim Clan
경주최문: Gyeongju Choe Clan
경찰: Police
경찰관: Police
경찰서: Police Station
경찰청: Police Agency
경희대학교: Kyung Hee University
계단: Stairs
계명대: Keimyung University
계명대학교: Keimyung University
계엄: Martial Law
계절: Season
계첩: Gathering Album
계초심학인문: Admonitions to Beginners
계회도: Gathering Painting
고간첩: Album of Old Letters
고객사은: Customer Appreciation
고구려: Goguryeo
고구마: Sweet Potato
고니: Swan
고등어: Mackerel
고등학교: High School
고래: Whale
고래뼈: Whale Bones
고랭지: Highland
고려: Goryeo
고려대학교: Korea University
고려사절요: Essentials of Goryeo History
고려시대: Goryeo
고려인: Koryo-saram
고령신문: Goryeong Sin Clan
고로쇠: Maple Sap
고리자루: Ring-pommel
고무보트: Rubber Boat
고무신: Rubber Shoes
고문헌: Documents
고미술: Antique
고사리: Bracken
고사포진지: Anti-aircraft Emplacement
고생대: Paleozoic
고서화: Old Paintings and Calligraphy
고승: Eminent Monks
고싸움놀이: Gossaum Game
고씨: Go Clan
고아원: Orphanage
고운모래: Fine Sand
고원: Plateau
고전적: Old Books
고지도: Old Map
고추: Chili Pepper
고추장: Gochujang
고택지: Historic House Site
고판화: Old Woodblock Print
고향: Hometown
곤여전도: World Map
곤충: Insect
골격: Skeleton
골촉: Bone Arrowhead
곰취: Gomchwi Greens
곱창: Tripe
곳간: Storehouse
공간: Space
공공: Public
공구: Tool
공군: Air Force
공단: Industrial Complex
공동: Joint
공동주택: Apartment
공동체: Community
공룡: Dinosaur
공룡알: Dinosaur Egg
공립: Public
공사: Corporation
공사관: Legation
공설: Public
공신: Meritorious Subject
공씨: Gong Clan
공업: Industry
공연: Performance
공예: Craft
공예품: Crafts
공유: Shared
공자: Confucius
공자상: Confucius Statue
공작소: Workshop
공장: Factory
공정여행: Fair Travel
공존: Coexistence
공주: Princess
공파: ~ Family
공학: Engineering
공항: Airport
공화국: Republic
곶감: Dried Persimmon
곶자왈: Gotjawal
과메기: Gwamegi
과일: Fruit
과자: Cookie
과학: Science
과학원: Science Institute
곽씨: Gwak Clan
관개: Irrigation
관계: Related
관광: Tourist
관광단지: Tourist Complex
관광선: Tour Boat
관광지: Tourist Area
관등놀이: Lantern Festival
관련: Related
관리소: Management Office
관망: Observation
관무량수불경: Contemplation Sutra
관문: Gateway
관복: Official Robe
관세: Customs
관세음보살: Avalokitesvara
관심론: Treatise on Contemplating the Mind
관음: Avalokitesvara
관음도: Avalokitesvara Painting
관음보살: Avalokitesvara
관음보살도: Avalokitesvara Painting
관음상: Avalokitesvara Statue
관찰대: Observation Deck
관찰사: Governor
관찰소: Observatory
관청: Government Office
관측: Observation
광개토태왕비: King Gwanggaeto Stele
광고: Advertising
광명대: Candle Stand
광물: Mineral
광배: Mandorla
광복: Liberation
광복군: Liberation Army
광부: Miners'
광산: Mine
광산김씨: Gwangsan Kim Clan
광산이씨: Gwangsan Yi Clan
광서: Guangxu
광어: Flounder
광역시: ''
광역시립: Municipal
광역시청: City Hall
괘불궤: Hanging Painting Case
괘불대: Hanging Painting Supports
괘불함: Hanging Painting Case
교과서: Textbook
교구청: Diocese Office
교당: Temple
교실: Class
교우촌: Catholic Village
교원대학교: University of Education
교육: Education
교육청: Office of Education
교정본: Proof Copy
교지류: Royal Edicts
교지첩: Album of Royal Edicts
교차로: Intersection
교차문: Cross-patterned
교첩: Letter of Appointment
교통: Transport
구: Former
구과상: Spherulitic
구관: Old Building
구군복: Military Uniform
구기자: Goji Berry
구들: Ondol
구락부: Club
구름: Cloud
구립: District
구민: Residents'
구석기: Paleolithic
구석기시대: Paleolithic
구세군: Salvation Army
구시청사: Former City Hall
구씨: Gu Clan
구운몽도: Nine Cloud Dream Painting
구이: Grill
구절초: Siberian Chrysanthemum
구조: Structure
구청: District Office
구층: Nine-story
구품도: Pure Land Painting
국가: National
국가유산: Heritage
국립: National
국립공원공단: National Park Service
국민: National
국민관광단지: Public Recreation Area
국민관광지: Public Recreation Area
국민대학교: Kookmin University
국밥: Gukbap
국사: National Preceptor
국산화: Domestic
국수: Noodle
국악: Gugak
국악제: Gugak Festival
국장생: Temple Boundary
국제: International
국제화: Globalization
국채보상: National Debt Redemption
국토: National Land
국토정중앙: Center of Korea
국학: Korean Studies
국화: Chrysanthemum
국화꽃: Chrysanthemum
국화리: Gukhwa-ri
국화문: Chrysanthemum Design
국화문호: Chrysanthemum Jar
국회: National Assembly
군관청: Officers' Hall
군립: County
군민: Residents'
군복: Military Uniform
군사: Military
군수: Magistrate
군악의장: Military Band and Honor Guard
군청: County Office
군항: Naval Port
굴강: Naval Dock
굴레: Child's Hat
굴비: Dried Corvina
굴축제: Oyster Festival
굴피자리: Bark Mat
굼벵이: Grub
굽다리등잔: Footed Lamp
궁시: Bow and Arrow
궁전: Palace
궁중: Royal Court
권: Volume
권상: First Volume
권선문: Donation Appeal
권속: Attendants
권속상: Attendants
권씨: Gwon Clan
권역: Area
권제사: Volume 4
권제삼: Volume 3
권제일: Volume 1
권중: Middle Volume
권하: Last Volume
궤: Chest
귀인: Royal Consort
귤: Tangerine
귤꽃: Tangerine Blossom
귤밭: Tangerine Orchard
그날: That Day
그네뛰기: Swinging
그늘: Shelter
그림책: Picture Book
극단: Theater Company
극락구품도: Pure Land Painting
극락왕생도: Pure Land Rebirth Painting
극락회상도: Pure Land Assembly Painting
극락회상탱: Pure Land Assembly Painting
극복: Recovery
극회: Troupe
근대: Modern
근린: Neighborhood
근무교대식: Changing Ceremony
근사록: Reflections on Things at Hand
근현대: Modern
근현대사: Modern History
글방: Study Room
글씨: Inscription
금강반야경: Diamond Sutra
금강반야론: Diamond Sutra Treatise
금강반야바라밀경론: Diamond Sutra Treatise
금강저: Vajra
금강전도: Geumgangsan Panorama
금고: Bronze Gong
금관조복: Court Robes
금귀걸이: Gold Earrings
금니: Gold-ink
금당: Main Hall
금동: Gilt-bronze
금빛: Golden
금씨: Geum Clan
금융: Finance
금융사: Financial History
금은모래: Gold and Silver Sand
금자사경: Gold-lettered Sutra
금제: Gold
기계: Machinery
기관지: Journal
기념: Memorial
기념비문: Monument Inscription
기념식: Ceremony
기념제: Memorial Festival
기념품: Souvenir
기독: Christian
기독교: Christian
기독교인: Christians'
기러기: Wild Goose
기로회도: Elders' Gathering Painting
기록: Records
기록물: Records
기록원: Archives
기록화: Documentary Painting
기마: Horse Riding
기미독립: 1919 Independence
기미만세: 1919 Independence Rally
기병: Cavalry
기상: Weather
기상대: Weather Station
기상청: Meteorological Administration
기생충: Parasite
기술: Technology
기술원: Technology Institute
기씨: Gi Clan
기암: Rock Formation
기억: Memory
기억하는: Remembering
기업: Business
기와: Roof Tile
기자: Journalist
기적: Miracle
기증: Donated
기차: Train
기초: Basic
기행: Tour
기획: Special
기후변화: Climate Change
길씨: Gil Clan
김밥: Gimbap
김삿갓: Kim Satgat
김씨: Kim Clan
김장: Kimchi-making
김축제: Seaweed Festival
김치: Kimchi
깨달음: Enlightenment
꼬마: Little
꽃: Flower
꽃게: Blue Crab
꽃마루: Flower Hill
꽃맞이: Flower
꽃무릇: Spider Lily
꽃양귀비: Poppy
꽃잔디: Moss Phlox
꽃장식: Flower Arranging
꽃차: Flower Tea
꽃피는: Blooming
꿀벌: Honeybee
꿈: Dream
꿈나무: Kids'
꿈의: Dream
나눔: Sharing
나들목: Interchange
나들이: Outing
나라: Land
나룻배: Ferryboat
나무꾼: Woodcutter
나뭇가지: Branch
나뭇잎: Leaf
나병원: Leprosy Hospital
나비: Butterfly
나씨: Na Clan
나전: Mother-of-pearl
나전함: Mother-of-pearl Box
나한: Arhat
나한상: Arhat Statues
나한상군: Arhat Statues
나홀로: Lone
낙농: Dairy
낙동강: Nakdonggang River
낙조: Sunset
낙지: Octopus
낙지볶음: Stir-fried Octopus
낙타: Camel
낙화축제: Falling Fire Festival
낚시: Fishing
난방차: Heating Car
난전: Stalls
날: Day
남매: Siblings
남명천선사: Master Nanming
남부: South
남씨: Nam Clan
남양홍문: Namyang Hong Clan
납량: Horror
납북자: Abductees
낭만: Romantic
내: in
내동헌: Magistrate's Residence
내삼문: Inner Gate
내수면: Inland Waters
내아: Magistrate's Residence
내영도: Welcoming Descent Painting
냉면: Naengmyeon
너와: Shingle Roof
넝쿨: Vine
네벌식: Four-set
노동당사: Workers' Party Office
노동자: Workers'
노동절: Labor Day
노래: Song
노래자랑: Singing Contest
노래하는: Singing
노루: Roe Deer
노비안: Slave Register
노송: Old Pine
노씨: Noh Clan
노안도: Geese and Reeds Painting
노을: Sunset
노인: Senior
노인회: Senior Citizens' Association
노주석: Stone Pillar
노천: Open-air
녹색: Green
녹지: Green
녹차: Green Tea
논어: Analects
놀이: Play
놀이마당: Open-air Stage
놀이마루: Play Center
놀이터점: Playground Branch
농가월령도: Farming Calendar Painting
농경: Agriculture
농기: Farmers' Flag
농기구: Farm Tool
농림: Agricultural
농민: Farmers'
농민운동: Peasant Movement
농부: Farmer
농사: Farming
농사직설: Straight Talk on Farming
농산물: Produce
농상집요: Essentials of Farming and Sericulture
농수산물: Farm and Fishery
농식품: Food
농악: Nongak
농어촌: Rural
농업: Agriculture
농업회사법인: Farm Company
농요: Farming Song
농촌: Farming
농특산물: Local Produce
농협: Nonghyup
누비: Quilting
누에: Silkworm
눈: Snow
눈꽃: Snow
눈물: Tears
느린: Slow
늑대들: Wolves
늘푸른: Evergreen
능선: Ridge
능수버들: Weeping Willow
능행차: Royal Procession
다구: Teaware
다라니: Dharani
다라니경: Dharani Sutra
다랭이: Terraced Field
다례원: Tea Ceremony Center
다목적: Multipurpose
다문화: Multicultural
다방: Coffeehouse
다슬기: Marsh Snail
다시그리기: Tribute
다시마: Kelp
다실: Tea Room
다양성: Diversity
다육: Succulent
다층: Multi-story
닥나무: Paper Mulberry
단감: Sweet Persimmon
단국대학교: Dankook University
단면: Cross-section
단애: Cliff
단오: Dano
단오제: Dano Festival
단제선사: Master Duanji
단지: Complex
단청: Dancheong Paintwork
단청반자: Painted Ceiling
단풍: Autumn Foliage
단호박: Sweet Pumpkin
달: Moon
달려라: Run
달리기: Running
달리는: Running
달마대사: Bodhidharma
달맞이: Dalmaji
달빛: Moonlight
달인: Master
달집태우기: Bonfire
달콤: Sweet
달팽이: Snail
닭죽: Chicken Porridge
담그기: Making
닻: Anchor
대가야: Daegaya
대게: Snow Crab
대관람차: Ferris Wheel
대관령: Daegwallyeong
대교구청: Archdiocese Office
대교당: Main Temple
대구탕: Cod Soup
대구한의대학교: Daegu Haany University
대군: Grand Prince
대다라니: Great Dharani
대다라니경: Great Dharani Sutra
대동계: Village Association
대동법시행: Uniform Land Tax Law
대동여지도: Daedongyeojido Map of Korea
대령: Colonel
대례복: Court Dress
대문어: Octopus
대반야바라밀다경: Perfection of Wisdom Sutra
대반열반경: Nirvana Sutra
대발: Large Bowl
대방광원각수다라료의경: Sutra of Perfect Enlightenment
대방광원각수다라요의경: Sutra of Perfect Enlightenment
대방광원각수다라요의경판: Woodblocks of the Sutra of Perfect Enlightenment
대방광원각약소주경: Commentary on the Sutra of Perfect Enlightenment
대병: Large Bottle
대봉감: Persimmon
대부정합: Great Unconformity
대북: Great Drum
대불정여래밀인수증료의제보살만행수릉엄경: Surangama Sutra
대불정여래밀인수증요의제보살만행수능엄경: Surangama Sutra
대사: Master
대선사: Seon Master
대세지: Mahasthamaprapta
대안: Alternative
대왕: King
대원군: Prince Regent
대원수: Grand Marshal
대잔치: Festival
대장간: Forge
대장경: Tripitaka
대제: Grand Rite
대제전: Festival
대종사: Great Master
대좌: Pedestal
대중: Popular
대지도: Map
대첩: Victory
대청호: Daecheongho
대추: Jujube
대축제: Festival
대통령: President
대학: College
대학교: University
대한: Korea
대한광복단: Korean Liberation Corps
대한민국: Korea
대한불교조계종: Jogye Order
대한제국: Korean Empire
대한제국군: Imperial Korean Army
대합실: Waiting Room
대혜보각선사서: Letters of Master Dahui
대회: Contest
댑싸리: Kochia
더덕: Deodeok Root
더위사냥: Beat the Heat
덮개: Cover
도교종: Taoist Bell
도구: Tool
도깨비: Goblin
도농: Urban-Rural
도다리: Flounder
도라지: Bellflower
도량신도: Temple Guardian Painting
도량장엄번: Ritual Banners
도량장엄수번: Embroidered Ritual Banners
도량장엄용: Ritual
도량형: Weights and Measures
도루묵: Sandfish
도립: Provincial
도미: Sea Bream
도민: Residents'
도병: Painted Screen
도보: Walking
도서: Book
도서관: Library
도서관점: Library Branch
도서전: Book Fair
도시: City
도심: Downtown
도씨: Do Clan
도예: Ceramics
도예원: Pottery Studio
도자: Ceramics
도자기: Ceramics
도첩: Painting Album
도청: Provincial Office
도토리: Acorn
도편수: Master Carpenter
도포: Robe
도호부: Prefecture
독립: Independence
독립관: Independence Hall
독립운동: Independence Movement
독립운동가: Independence Activist
독서: Reading
독서대전: Reading Festival
독성상: Hermit Sage Statue
독성탱: Hermit Sage Painting
독성탱화: Hermit Sage Painting
독수리: Eagle
독일: German
돌: Stone
돌개구멍: Potholes
돌담: Stone Wall
돌리네군: Dolines
돌방: Stone Chamber
돌산갓: Dolsan Mustard Leaf
돌염전: Stone Salt Pans
동국여지승람: Survey of the Geography of Korea
동물: Animal
동반: Friendly
동백: Camellia
동부: East
동아리: Club
동양: Asian
동양척식: Oriental Development
동요: Children's Song
동요제: Children's Song Festival
동의보감: Donguibogam Medical Encyclopedia
동자상: Child Attendant Statue
동제소종: Small Bronze Bell
동제은입사: Silver-inlaid Bronze
동차: Railcar
동측: East
동학농민군: Donghak Peasant Army
동학농민혁명: Donghak Peasant Revolution
동학혁명: Donghak Revolution
동학혁명군: Donghak Army
동행: Together
동화: Fairy Tale
돼지: Pig
돼지국밥: Pork Gukbap
두꺼비: Toad
두루미: Crane
두루미류: Crane
두릅: Angelica Shoot
두부: Tofu
드론봇: Dronebot
들꽃: Wildflower
들녘: Field
들풀: Wild Grass
등나무: Wisteria
등문화: Lantern Culture
등불: Lantern
등산: Hiking
등축제: Lantern Festival
따오기: Crested Ibis
딸기: Strawberry
떡: Rice Cake
떡볶이: Tteokbokki
뗏목: Raft
뜻밖의: Unexpected
라씨: Na Clan
류씨: Ryu Clan
마늘: Garlic
마당: Madang
마당극: Outdoor Theater
마법: Magic
마술: Magic
마실: Outing
마씨: Ma Clan
마애: Rock-carved
마을관리: Village-run
마음: Mind
마차: Carriage
마천루: Skywalk
막걸리: Makgeolli
막국수: Makguksu
만남: Meeting
만두: Dumpling
만세운동: Independence Rally
만장: Funeral Banners
만화: Comics
말: Horse
말하는: Talking
맑은: Clear
맑은물: Clean Water
맛: Taste
맛집: Restaurant
망주석: Stone Pillar
망향: Homesickness
매괴: Rosary
매듭: Knot
매립지: Landfill
매실: Plum
매운맛: Spicy Food
매운탕: Spicy Fish Stew
매일: Daily
매일신문: Maeil Newspaper
매일신보: Daily News
매죽문: Plum and Bamboo Design
매향암각: Incense Burial Inscription
매화: Plum Blossom
매화도: Plum Blossom Painting
맥문동: Lilyturf
맥주: Beer
맥퍼슨관: McPherson Hall
맨드라미: Cockscomb
맨몸: Bare-chested
맨발: Barefoot
맷돌: Millstone
맹꽁이: Narrow-mouthed Frog
맹씨: Maeng Clan
맹종죽림: Bamboo Forest
머루: Wild Grape
머리장식: Finial
먹거리: Food
먹자: Food
메뚜기: Grasshopper
메밀: Buckwheat
며느리: Daughter-in-law
면민: Residents'
멸치: Anchovy
명가: Famous House
명경대: Karma Mirror
명기: Burial Vessels
명기류: Burial Vessels
명단: List
명량해협: Myeongnyang Strait
명문: Inscription
명물: Specialty
명상: Meditation
명상하기: Meditation
명성황후: Empress Myeongseong
명소: Attraction
명승: Scenic Spots
명승지: Scenic Site
명심보감: Precious Mirror for the Mind
명예: Fame
명예의전당: Hall of Fame
명예전당: Hall of Fame
명인: Master
명작: Masterpiece
명지대학교: Myongji University
명태: Pollock
명품: Premium
명품배: Premium Pear
명품쌀: Premium Rice
명필: Calligraphy
명현: Eminent Scholars
명현간독: Letters of Eminent Scholars
모닥불: Campfire
모두의: Everyone's
모란문: Peony Design
모란문장군: Peony Barrel Bottle
모란문호: Peony Jar
모란절지문: Peony Design
모래: Sand
모본: Copy
모세: Moses
모시: Ramie
모전: Brick-style
모험: Adventure
모형: Model
목각: Wood-carved
목공: Woodcraft
목공방: Woodworking Studio
목공예: Woodcraft
목면: Cotton
목민관: Magistrates
목빙고: Wooden Ice House
목사: Pastor
목상: Wooden Statue
목우자수심결: Moguja's Secrets on Cultivating the Mind
목장승: Wooden Guardian Post
목재: Wood
목제: Wooden
목조: Wooden
목판본: Woodblock Edition
목화: Cotton
몽골: Mongolia
몽돌: Pebble
몽산화상: Master Mengshan
묘목: Sapling
무공수훈자: Decorated Veterans
무과: Military Examination
무궁화: Mugunghwa
무늬: Design
무대: Stage
무료: Free
무명용사: Unknown Soldiers
무술: Martial Arts
무신도: Shamanic Paintings
무예: Martial Arts
무용: Dance
무용제: Dance Festival
무인: Unmanned
무장공비: Armed Infiltrators'
무장애: Barrier-free
무지개: Rainbow
무지갯빛: Rainbow
무침회: Raw Fish Salad
무형: Intangible
묵란도: Ink Orchid Painting
묵적: Calligraphy
문간채: Gate Wing
문과급제: Civil Examination
문리과대학: College of Arts and Sciences
문서류: Documents
문수동자: Child Manjusri
문수동자상: Child Manjusri Statue
문수보살: Manjusri
문씨: Mun Clan
문어: Octopus
문예: Arts
문인: Writers'
문인석: Civil Official Statue
문적: Documents
문중: Clan
문학: Literature
문학산: Munhaksan
문학제: Literature Festival
문헌: Documents
문화: Culture
문화류씨: Munhwa Ryu Clan
문화마루: Culture Center
문화원: Cultural Center
문화유산: Heritage
문화재: Heritage
문화제: Festival
물: Water
물결: Wave
물길: Waterway
물놀이: Water Play
물놀이장: Water Playground
물레방아: Waterwheel
물레방앗간: Water Mill
물빛: Waterlight
물소리: Water Sound
물안개: Mist
물총새: Kingfisher
미국: US
미군: US Military
미나리: Water Parsley
미래: Future
미로: Maze
미로센터: Miro Center
미로예술: Miro Arts
미로정원: Miro Garden
미륵보살: Maitreya
미수복: Unrecovered
미술: Art
미술제: Art Festival
미술품: Artwork
미식: Gourmet
미역: Seaweed
미용: Beauty
미인도: Portrait of a Beauty
미학: Aesthetics
민들레: Dandelion
민물고기: Freshwater Fish
민박: Guesthouse
민속: Folk
민속극: Folk Drama
민속놀이: Folk Games
민속촌점: Folk Village Branch
민씨: Min Clan
민족: National
민주: Democracy
민주지산: Minjujisan
민주화: Democratization
민화: Folk Painting
밀축제: Wheat Festival
및: and
바다: Sea
바둑: Baduk
바람: Wind
바람개비: Pinwheel
바람꽃: Windflower
바자회: Bazaar
바지락: Clam
박람회: Expo
박사: ''
박사진: Park Sa-jin
박씨: Park Clan
박지: Sgraffito
박힌: Embedded
밖: Outside
반공: Anti-communist
반달가슴곰: Moon Bear
반디: Firefly
반딧불: Firefly
반딧불이: Firefly
반려: Pet
반려견: Dog
반려동물: Pet
반시: Seedless Persimmon
반씨: Ban Clan
반야바라밀다경: Perfection of Wisdom Sutra
반야바라밀다심경: Heart Sutra
반야바라밀다심경소: Heart Sutra Commentary
반자: Gong
반잠수정: Semi-submersible
반지: Ring
반짝반짝: Twinkling
발굴: Excavation
발명: Invention
발바닥: Foot
발사: Launch
발상지: Birthplace
발우: Alms Bowls
발원지: Source
발전: Development
발형: Bowl-shaped
발효: Fermentation
밤: Night
밤의: Night
밤하늘: Night Sky
방단적석유구: Square Stone Mound
방대형: Square
방목지: Pasture
방문: Visit
방석: Cushion
방송: Broadcasting
방송국: Broadcasting Station
방씨: Bang Clan
방아다리: Bangadari
방어: Defense
방어선: Defense Line
방재림: Protective Forest
방짜유기: Forged Brassware
방형: Square
밭: Field
밭담: Field Wall
배꼽: Navel
배꽃: Pear Blossom
배례석: Worship Stone
배수로: Drain
배수지: Reservoir
배씨: Bae Clan
배자예부운략: Rhyme Dictionary
배재대학교: Pai Chai University
배축제: Pear Festival
백두대간: Baekdudaegan
백로: Egret
백만송이: Million
백반: Home Cooking
백서향: White Daphne
백씨: Baek Clan
백악기: Cretaceous
백운대: Baegundae
백의관음: White-robed Avalokitesvara
백자: White Porcelain
백자장군: White Porcelain Barrel Bottle
백자호: White Porcelain Jar
백제: Baekje
백지묵서: Ink on White Paper
백토: White Clay
백패: Examination Certificate
백화점: Department Store
뱃길: Waterway
버들: Willow
버섯: Mushroom
번개: Lightning
번역: Translation
번지: Lot
범자문: Sanskrit Design
범패: Buddhist Chant
법고: Dharma Drum
법당: Dharma Hall
법어약록: Dharma Talks
법원: Court
법인: Corporation
법집별행록절요병입사기: Excerpts from the Dharma Collection
법첩: Calligraphy Album
벚꽃: Cherry Blossom
벚꽃로: Cherry Blossom Road
벼: Rice
벼룩시장: Flea Market
벽돌: Brick
벽암선사: Master Byeogam
벽천: Wall Fountain
벽화: Mural
변상: Sutra Illustration
변상도: Sutra Illustration
변상판: Sutra Illustration
변씨: Byeon Clan
별: Star
별똥별: Shooting Star
별빛: Starlight
별산대놀이: Mask Dance
별서: Villa
별업: Villa
별자리: Constellation
별장첩: Album of Farewell Poems
별채: Annex
볍씨: Rice Seed
병설: Affiliated
병원: Hospital
병인양요: French Campaign
보건: Health
보급: Distribution
보리: Barley
보리달마: Bodhidharma
보리밭: Barley Field
보릿고개: Barley Hump
보물: Treasure
보물찾기: Treasure Hunt
보병: Infantry
보부상: Peddlers'
보부상단: Peddlers' Guild
보살: Bodhisattva
보석: Gem
보성오문: Boseong Oh Clan
보쌈: Bossam
보전: Conservation
보전지역: Conservation Area
보존: Preservation
보현행원품: Vows of Samantabhadra
보호: Protection
보훈: Veterans
복각: Reprint
복권: Lottery
복분자: Black Raspberry
복사꽃: Peach Blossom
복숭아: Peach
복장품: Enshrined Relics
복주머니: Lucky Pouch
복합: Multi-use
복합체: Complex
본가지: Family House Site
본관동: Main Building
본당: Main Church
본부: Headquarters
본점: Main Branch
본초: Herbal
본행사: Main Event
봄: Spring
봄꽃: Spring Flower
봄맞이: Spring
봄빛: Spring Light
봄의: Spring
봉씨: Bong Clan
봉투: Envelope
봉황문: Bonghwangmun Gate
연지봉황문: Lotus Pond and Phoenix Design
부경대학교: Pukyong National University
부대: Unit
부령: Lieutenant Colonel
부록: Appendix
부립: Municipal
부모은중경: Sutra of Parental Love
부부: Couple
부부상: Couple Portraits
부부인: Lady
부분개방: Partly Open
부산포: Busanpo
부상자: Injured
부속: Affiliated
부시리: Amberjack
부엉이: Owl
부엌: Kitchen
부원군: Lord
부위: Lieutenant
부인: Lady
부자: Father and Son
부지: Site
부채: Fan
부추: Chive
부침개: Pancake
북부: North
북한: North Korean
분관: Branch
분교: Branch School
분교장: Branch School
분류: Assorted
분식: Snack
분원: Branch
분재: Bonsai
분재기: Inheritance Record
분재대전: Bonsai Fair
분재원: Bonsai Garden
분지: Basin
분청: Buncheong
분청사기: Buncheong Ware
불경: Buddhist Scripture
불고기: Bulgogi
불교: Buddhist
불구: Buddhist Ritual Objects
불꽃: Fireworks
불두: Buddha Head
불랑기: Breech-loading Cannon
불보살: Buddha and Bodhisattva
불복장: Enshrined Relics
불빛: Light
불서: Buddhist Books
불설: ''
불설대보부모은중경: Sutra of Parental Love
불설사십이장경: Sutra of Forty-two Chapters
불설수생경: Sutra on Receiving Life
불설아미타경: Amitabha Sutra
불설예수시왕생칠경: Sutra of the Ten Kings
불설예수십왕생칠경: Sutra of the Ten Kings
불설장수멸죄호제동자경: Longevity Sutra
불설장수멸죄호제동자다라니경: Longevity Sutra
불연: Buddhist Palanquin
불자: Whisk
불조삼경: Three Sutras of the Buddha and Patriarchs
불천위: Ancestral
불패: Buddhist Tablet
붉은: Red
붓: Brush
붕어찜: Braised Carp
붕장어: Conger Eel
브레디관: Brady Hall
비단: Silk
비단벌레: Jewel Beetle
비둘기: Dove
비로자나: Vairocana
비로자나불: Vairocana Buddha
비로자나불도: Vairocana Painting
비림: Stele Forest
비밀: Secret
비빔밥: Bibimbap
비행기: Aircraft
비행장: Airfield
빛: Light
빛나는: Shining
빛의: Light
빨간맛: Red Flavor
빨강: Red
빨래터: Washing Place
빨치산: Partisan
빵: Bread
빵굽는: Baking
뿌리: Root
뿌리깊은: Deep-rooted
뿔공룡: Horned Dinosaur
뿔소라: Turban Shell
사각병: Square Bottle
사건: Incident
사계영모도: Birds of Four Seasons Painting
사계절: Four Seasons
사고본: Archive Edition
사과: Apple
사관학교: Academy
사냥: Hunting
사당형: Shrine-shaped
사람들: People
사랑: Love
사랑채: Men's Quarters
사령관: Commander
사료: Historical Records
사료집: Historical Records
사리구: Reliquaries
사리기: Reliquary
사리함: Reliquary
사립: Private
사마방목: Examination Roster
사마소: Scholars' Hall
사명대사: Master Samyeong
사무실: Office
사무총장: Secretary-General
사발통문: Round-robin Circular
사방불: Four Buddhas
사색: Contemplation
사슴: Deer
사업단: Agency
사업장: Plant
사옥: Office Building
사육신: Six Martyred Ministers
사자도: Messenger Painting
사적: Historic
사적기: Chronicle
사제관: Rectory
사직사자도: Four Messengers Painting
사진: Photo
사진관: Photo Studio
사진제: Photo Festival
사천왕: Four Guardian Kings
사천왕도: Four Guardian Kings Painting
사천왕상복장: Relics from the Four Guardian Kings,
사패지: Royal Land Grant
사행론: Treatise on Four Practices
사향노루: Musk Deer
사형제: Four Brothers
사회: Social
사회복지: Social Welfare
사회장: Public Funeral
산나물: Wild Greens
산단: Industrial Complex
산림: Forest
산머루: Wild Grape
산벚꽃: Wild Cherry Blossom
산복도로: Hillside Road
산삼: Wild Ginseng
산속: Mountain
산수도: Landscape Painting
산수문: Landscape Design
산수문병: Landscape Bottle
산수문호: Landscape Jar
산수유: Sansuyu
산수인물도: Landscape and Figure Painting
산수인물도첩: Landscape and Figure Album
산수인물문: Landscape and Figure Design
산수인물문병: Landscape and Figure Bottle
산신제: Mountain Spirit Rite
산악: Mountain
산약초: Wild Herb
산양삼: Wild Ginseng
산업: Industry
산업대전: Industry Fair
산채: Wild Greens
산책: Walk
산천어: Trout
산촌: Mountain
산토끼: Hare
산호: Coral
살아있다: Alive
삶터: Home
삼각주: Delta
삼강행실도: Illustrated Conduct of the Three Bonds
삼겹살: Pork Belly
삼계탕: Samgyetang
삼국유사: Samguk Yusa
삼국지: Three Kingdoms
삼국지연의도: Three Kingdoms Painting
삼문: Triple Gate
삼베: Hemp
삼부자: Father and Two Sons
삼불: Triad
삼불상: Buddha Triad
삼성전자: Samsung Electronics
삼성화재: Samsung Fire
삼세: Three Generations
삼세불: Buddhas of Three Ages
삼세불도: Buddhas of Three Ages Painting
삼세불화: Buddhas of Three Ages Painting
삼세불회도: Buddhas of Three Ages Painting
삼세여래: Buddhas of Three Ages
삼신괘불도: Trinity Hanging Painting
삼신불: Buddha Trinity
삼신불도: Buddha Trinity Painting
삼십이년: Year 32
삼육대학교: Sahmyook University
삼장보살도: Three Bodhisattvas Painting
삼장보살탱: Three Bodhisattvas Painting
삼장탱: Three Bodhisattvas Painting
삼장탱화: Three Bodhisattvas Painting
삼전패: Royal Prayer Tablets
삼존: Triad
삼존도: Triad Painting
삼촌: Uncle
삼층: Three-story
삼층장: Three-tier Chest
삼치: Spanish Mackerel
삼현: Three Sages
삼화상: Three Masters
삼효: Three Filial Children
삼효열: Three Filial Children
상감: Inlaid
상교정본자비도량참법: Repentance Ritual of Compassion
상권: Shopping District
상량문: Ridge Beam Inscription
상록수: Evergreen
상록활엽수림: Evergreen Broadleaf Forest
상륙작전: Landing Operation
상사화: Spider Lily
상상: Imagination
상상마당: Sangsang Madang
상석: Offering Table
상설: Permanent
상씨: Sang Clan
상업: Commercial
상여: Funeral Bier
상여집: Bier House
상엿집: Bier House
상영: Screening
상인: Merchants
상자: Box
상점: Shop
상징: Symbolic
상회: Store
새마을: Saemaul
새벽: Dawn
새봄: Spring
새봄맞이: Spring
새싹: Sprout
새우: Shrimp
새우란: Calanthe Orchid
새우젓: Salted Shrimp
새천년: New Millennium
새해: New Year
새해맞이: New Year
새활용: Upcycling
색동: Rainbow-striped
색채: Color
샛강: Saetgang
생명: Life
생물: Biological
생물자원: Biological Resources
생약: Herbal Medicine
생육신: Six Loyal Subjects
생태: Ecological
생활: Living
생활사: Daily Life
서각: Woodcarving
서강대학교: Sogang University
서구식: Western-style
서명문: Signatures
서무: West Hall
서부: West
서산대사: Master Seosan
서씨: Seo Clan
서예: Calligraphy
서예관: Calligraphy Museum
서울대: Seoul National University
서울대학교: Seoul National University
서점: Bookshop
서화: Calligraphy and Painting
서화첩: Album of Paintings and Calligraphy
석가: Sakyamuni
석가모니: Sakyamuni
석가불: Sakyamuni Buddha
석가불도: Sakyamuni Painting
석계단: Stone Stairs
석곽: Stone-lined
석물: Stonework
석물군: Stonework
석사자: Stone Lion
석수상: Stone Animal
석실: Stone Chamber
석씨: Seok Clan
석씨원류: Life of Sakyamuni
석옹: Stone Jar
석유화학: Petrochemical
석조: Stone
석조물: Stonework
석조전: Seokjojeon Hall
석종형: Bell-shaped
석축: Stone Embankment
석탄: Coal
석탄층: Coal Seam
석회: Limestone
선가귀감: Mirror of Seon
선각: Line-carved
선교: Mission
선교사: Missionary
선녀: Fairy
선녀탕: Fairy Pool
선대: Ancestors'
선무원종공신: Seonmu Meritorious Subject
선문염송집: Collection of Seon Verses
선문촬요: Essential Seon Texts
선박: Ship
선비: Seonbi
선사: Prehistoric
선사시대: Prehistoric
선사영정: Seon Masters' Portraits
선생: ''
선생안: Register of Officials
선생집: Collected Works
선씨: Seon Clan
선언: Declaration
선언문: Declaration
선언서: Declaration
선열: Patriots
선요: Essentials of Seon
선인장: Cactus
선종: Seon
선종영가집: Seon Writings of Yongjia
선창: Wharf
선캄브리아기: Precambrian
설계도: Blueprints
설법상: Preaching Statue
설씨: Seol Clan
설악산: Seoraksan
설화: Folktale
섬꽃: Island Flower
섬유: Textile
섬진강: Seomjingang River
성게: Sea Urchin
성결: Holiness
성경: Bible
성공회: Anglican
성균관대학교: Sungkyunkwan University
성금: Donation
성냥: Match
성리학: Neo-Confucianism
성립: Founding
성명서: Declaration
성모: St. Mary
성물: Sacred Object
성바오로: St. Paul
성바오르: St. Paul
성보: Buddhist Treasure
성서: Bible
성신여자대학교: Sungshin Women's University
성씨: Seong Clan
성요셉: St. Joseph
성웅: Hero
성읍도: Town Map
성학십도: Ten Diagrams on Sage Learning
세거지: Clan Village
세계: World
세계인: Global
세고: Family Writings
세관: Customs
세기: Century
세례대: Baptismal Font
세벌식: Three-set
세보: Genealogy
세상: World
세자: Crown Prince
세자저하: Crown Prince
세존: Buddha
세종대왕: King Sejong
세지보살: Mahasthamaprapta
세탁: Laundry
소강당: Small Auditorium
소공인: Artisans'
소금: Salt
소금강: Sogeumgang
소금산: Sogeumsan
소나기: Rain Shower
소대: Prayer Stand
소라: Conch
소류지: Reservoir
소리: Sound
소망: Wish
소방: Fire
소봉투: Envelope
소싸움: Bullfighting
소씨: So Clan
소원: Wish
소원성취: Wish
소원제: Wish Festival
소인국: Miniature World
소작인: Tenant Farmers'
소장: Collection
소조: Clay
소종: Small Bell
소주: Soju
소초: Commentary
소탑: Miniature Pagoda
소풍: Picnic
소힘겨루기: Bullfighting
속리산: Songnisan
속집: Sequel
손씨: Son Clan
솔바람: Pine Breeze
솔향: Pine Scent
솔향기: Pine Scent
솟대: Sotdae Pole
송금증서: Remittance Receipt
송년: Year-end
송덕: Commemorative
송씨: Song Clan
송이: Pine Mushroom
솥: Cauldron
쇠부리: Iron Smelting
쇳대: Lock
수국: Hydrangea
수군: Navy
수녀원: Convent
수녀회: Convent
수달: Otter
수도권: Capital Area
수라간: Royal Kitchen
수력: Hydroelectric
수련문화제: Water Lily Festival
수련소: Training Center
수련장: Training Center
수령: Old
수륙대재: Water and Land Ritual
수륙무차평등재의촬요: Water and Land Ritual Manual
수륙양용: Amphibious
수륙재: Water and Land Ritual
수리조합: Irrigation Association
수목: Tree
수몰: Submerged
수문: Sluice
수문병: Gate Guard
수박: Watermelon
수변: Waterside
수복문: Longevity Design
수복문호: Longevity Jar
수사본: Manuscript
수산: Fisheries
수산물: Seafood
수삼: Ginseng
수상택시: Water Taxi
수상한: Mysterious
수석: Viewing Stone
수선전도: Map of Seoul
수선화: Daffodil
수소안전: Hydrogen Safety
수습: Recovered
수영대회: Swimming Contest
수영장: Swimming Pool
수원지: Reservoir
수월관음: Water-moon Avalokitesvara
수월관음도: Water-moon Avalokitesvara Painting
수위관측소: Water Gauge Station
수자원: Water Resources
수장센터: Storage Center
수제맥주: Craft Beer
수제소시지: Handmade Sausage
수조: Basin
수직문: Line-patterned
수질복원: Water Reclamation
수질정화: Water Purification
수페스타: Water Festa
수학: Mathematics
숙명여자대학교: Sookmyung Women's University
숙부인: Lady
숙의: Royal Consort
숙인: Lady
순교: Martyrdom
순교자: Martyrs
순국: Fallen
순국기념관: Martyrs' Memorial Hall
순국선열: Fallen Patriots
순국용사: Fallen Patriots
순대: Sundae Sausage
순두부: Soft Tofu
순례: Pilgrimage
순례자: Pilgrim
순례지: Pilgrimage Site
순절: Martyrdom
순천만: Suncheonman Bay
순환: Loop
술: Liquor
숭실대학교: Soongsil University
숭어: Mullet
숯: Charcoal
숯불구이: Charcoal Grill
숲속: Forest
숲정이: Grove
쉼: Rest
스님: Monk
승마: Horse Riding
승상: Monk Statue
승선: Boarding
승전: Victory
시간: Time
시골: Country
시골살이: Country Life
시래기: Dried Radish Greens
시루: Steamer
시립: Municipal
시문병: Inscribed Bottle
시문학: Poetry
시민: Citizens'
시민단: Citizens' Group
시민의종: Citizens' Bell
시배유지: First Plantation Site
시배지: First Plantation
시설: Facility
시왕상: Ten Kings
시위지: Demonstration Site
시인: Poet
시조: Progenitor
시집: Poems
시찰지: Inspection Site
시첩: Poetry Album
시청: City Hall
시청자: Viewers'
시험장: Experimental Station
식기: Tableware
식당가: Restaurant Street
식당동: Dining Hall
식물: Plant
식민지: Colonial
식산은행: Industrial Bank
식품: Food
신기한: Amazing
신년: New Year
신도시: New Town
신라: Silla
신록: Fresh Green
신문: Newspaper
신발: Footwear
신부: Father
신비: Mystery
신생대: Cenozoic
신석기: Neolithic
신석기시대: Neolithic
신세계: Shinsegae
신씨: Sin Clan
신위: Spirit Tablet
신재생: Renewable
신중탱화: Guardian Deities Painting
신증: Expanded
신학교: Seminary
신한: Shinhan
신화: Myth
실기: Records
실내: Indoor
실습실: Practice Room
실향민: Displaced People's
실험: Experiment
심경: Heart Sutra
심씨: Sim Clan
십대왕도: Ten Kings Painting
십육나한: Sixteen Arhats
십육나한도: Sixteen Arhats Painting
십육나한상: Sixteen Arhats
십이경도: Twelve Views Painting
십이지: Zodiac
십이폭: Twelve-panel
십일면: Eleven-headed
십장생도: Ten Symbols of Longevity Painting
십지경론: Treatise on the Ten Stages Sutra
십층: Ten-story
십현담요해: Commentary on the Ten Profound Verses
쌀: Rice
쌀겨: Rice Bran
쌀밥: Rice
쌈지: Pocket
쌈채: Leaf Vegetable
쌍: Twin
쌍검: Twin Swords
쌍교차문: Double Cross-patterned
쌍둥이: Twin
쌍룡국화문: Dragon and Chrysanthemum Design
쌍충: Two Loyal Subjects
쌍효: Two Filial Children
씨앗: Seed
아구찜: Braised Monkfish
아기: Baby
아나고: Conger Eel
아담스관: Adams Hall
아동: Children's
아라뱃길: Ara Waterway
아름다운: Beautiful
아리랑: Arirang
아미타: Amitabha
아미타불: Amitabha
아미타불도: Amitabha Painting
아비달마대비바사론: Mahavibhasa Treatise
아악부: Court Music Bureau
아열대: Subtropical
아이들: Children
아저씨: Uncle
아주대학교: Ajou University
아주신문: Aju Sin Clan
악기: Musical Instrument
악보: Music Score
악학궤범: Canon of Music
안녕: Hello
안동권문: Andong Gwon Clan
안보: Security
안산암질용암: Andesite Lava
안씨: An Clan
안전: Safety
안전의날: Safety Day
안채: Inner Quarters
압송도: Escort Painting
압화: Pressed Flower
앙부일구: Hemispherical Sundial
앞: Front
애견: Dog
애국가: National Anthem
애국지사: Patriot
애완: Pet
앵무새: Parrot
야간: Night
야경: Night View
야광: Night Glow
야구: Baseball
야생: Wild
야생조류: Wild Bird
야생차: Wild Tea
야생초: Wild Plant
야생화: Wildflower
야연: Night Banquet
야외: Outdoor
야자: Palm
야철제: Ironworking Festival
야행: Night Tour
약력: Biography
약력서: Biography
약령: Herbal Medicine
약사불: Medicine Buddha
약사불도: Medicine Buddha Painting
약사여래: Medicine Buddha
약사여래도: Medicine Buddha Painting
약사유리광여래본원공덕경: Medicine Buddha Sutra
약초: Medicinal Herb
양각: Relief
양곱창: Tripe
양관: Western-style Houses
양꼬치: Lamb Skewer
양념: Seasoning
양떼: Sheep
양서파충류: Amphibian and Reptile
양세: Two Generations
양씨: Yang Clan
양조: Brewing
양파: Onion
어록: Sayings
어류: Fish
어리굴젓: Salted Oyster
어린왕자: Little Prince
어린이: Children's
어린이날: Children's Day
어린이책: Children's Book
어머니: Mother
어묵: Fish Cake
어부: Fishermen's
어씨: Eo Clan
어울림: Eoullim
어울마당: Eoul Madang
어제: Royal
어찰첩: Album of Royal Letters
어촌: Fishing
어촌계: Fishing Cooperative
어패류: Seafood
어피: Sharkskin
어필: Royal Calligraphy
어필첩: Royal Calligraphy Album
어해도병: Fish and Crabs Screen
억새: Silver Grass
언론인: Journalists'
얼굴: Face
얼음: Ice
엄씨: Eom Clan
업사이클링: Upcycling
여객: Passenger
여객선: Ferry
여고: Girls' High School
여관: Inn
여대: Women's University
여래: Buddha
여래불: Buddha
여름: Summer
여선교사: Women Missionaries'
여성: Women's
여성사: Women's History
여씨: Yeo Clan
여우: Fox
여인: Women's
여자고등학교: Girls' High School
여자대학: Women's University
여자대학교: Women's University
여자중학교: Girls' Middle School
여중: Girls' Middle School
여행: Trip
여행사: Travel Agency
여행자: Traveler
역고드름: Upside-down Icicles
역대: Successive
역대명감: Mirror of Historical Figures
역사: History
연구: Research
연구반: Research Team
연구소: Institute
연구원: Institute
연극: Theater
연극제: Theater Festival
연꽃: Lotus
연등: Lotus Lantern
연등회: Lantern Festival
연리지: Entwined Trees
연리지문: Entwined Tree Design
연밭: Lotus Field
연산호: Soft Coral
연세대: Yonsei University
연세대학교: Yonsei University
연쇄점: Chain Store
연습: Rehearsal
연씨: Yeon Clan
연어: Salmon
연인: Lovers
연필: Pencil
연합: United
연화대좌: Lotus Pedestal
연화봉황문: Lotus and Phoenix Design
연화좌대: Lotus Pedestal
연화형: Lotus-shaped
연회도: Banquet Painting
열녀: Faithful Wife
열대: Tropical
열린: Open
열매: Fruit
열목어: Lenok
열부: Faithful Wife
열사: Patriot
열효: Filial Wife
염료: Dye
염불보권문: Exhortation to Chanting
염색: Dyeing
염소: Goat
염씨: Yeom Clan
엽서: Postcards
영국군: British Forces
영농조합: Farm Cooperative
영농조합법인: Farm Cooperative
영산회: Vulture Peak Assembly
영산회상: Vulture Peak Assembly
영상: Media
영상제: Video Festival
영연방: Commonwealth
영웅: Hero
영탱: Portrait
영토: Territory
영화: Film
영화제: Film Festival
옆: Beside
예념미타도량참법: Amitabha Repentance Ritual
예배지: Worship Site
예복: Ceremonial Dress
예수시왕생칠재의찬요: Ten Kings Ritual Manual
예술: Arts
예술구: Arts District
예술원: Arts Center
예술인: Artists'
예술제: Arts Festival
예절: Etiquette
옛: Former
옛돌: Old Stone
옛이야기: Folktale
오감: Five Senses
오감만족: Five Senses
오거리: Ogeori
오누이: Siblings
오뚜기: Ottogi
오리문화제: Ori Festival
오리촌: Duck Restaurant Village
오미자: Omija Berry
오방번: Five Directions Banners
오방제위도: Emperors of Five Directions Painting
오백나한: Five Hundred Arhats
오백나한상: Five Hundred Arhats
오선악보: Music Score
오싹: Spooky
오씨: Oh Clan
오여래도: Five Buddhas Painting
오여래탱: Five Buddhas Painting
오존도: Five Deities Painting
오존상: Five Deities
오존탱: Five Deities Painting
오지민속: Remote Folk
오징어: Squid
오천결사대: Five Thousand Warriors
오층: Five-story
옥상: Rooftop
옥씨: Ok Clan
옥중: Prison
온돌: Ondol Heated Floor
온실: Greenhouse
온천천: Oncheoncheon
올갱이: Marsh Snail
올갱이국: Marsh Snail Soup
옷: Clothes
옹기: Onggi
옹기종기: Onggijonggi
옹달샘: Spring
옹주: Princess
옻밭: Lacquer Grove
옻칠: Lacquer
옻칠기: Lacquerware
와가: Tiled House
와당: Roof Tile
와형: Reclining
왕국: Kingdom
왕녀: Princess
왕벚꽃: King Cherry Blossom
왕비: Queen
왕비전하: Queen
왕사: Royal Preceptor
왕새우: King Prawn
왕실: Royal
왕씨: Wang Clan
왕자: Prince
왕조실록: Dynasty Annals
왕후: Queen
왜가리: Heron
외가: Maternal Home
외가집: Grandma's House
외갓집: Grandma's House
외교: Diplomatic
외국인: Foreign
외나무: Log
외동헌: Magistrate's Office
외삼문: Outer Gate
외할머니: Grandmother
요리: Cooking
요사채: Monks' Quarters
용문호: Dragon Jar
용비어천가: Songs of the Flying Dragons
용사: Soldiers
용선접인도: Dragon Boat Painting
용성선사: Master Yongseong
용암대지: Lava Plateau
용암돔: Lava Dome
우럭: Rockfish
우리술: Traditional Liquor
우리쌀: Korean Rice
우리은행: Woori Bank
우승메달: Winner's Medal
우실: Windbreak Wall
우씨: U Clan
우유: Milk
우주: Space
우체국: Post Office
우체통: Postbox
우표: Stamp
우호: Friendship
운동: Movement
운동장: Stadium
운룡문: Cloud and Dragon Design
운룡문병: Cloud and Dragon Bottle
운룡문호: Cloud and Dragon Jar
운석충돌구: Meteorite Crater
운송: Transport
운판: Cloud Gong
운하: Canal
운학: Cloud and Crane Design
운학문: Cloud and Crane Design
울산함: ROKS Ulsan
원각경: Sutra of Perfect Enlightenment
원고본: Manuscript
원구형: Spherical
원도심: Old Town
원불교: Won Buddhism
원숭이: Monkey
원시어업: Traditional Fishing
원씨: Won Clan
원예: Horticulture
원자력: Nuclear Power
원조: Original
원종공신: Meritorious Subject
원패: Prayer Tablet
원효대사: Master Wonhyo
월인석보: Worin Seokbo Life of the Buddha
위령제: Memorial Rite
위생: Hygiene
위씨: Wi Clan
위안부: Comfort Women
위임장: Letter of Attorney
위패: Spirit Tablet
위패형: Tablet-style
유가사지론: Yogacarabhumi Treatise
유개호: Lidded Jar
유고: Posthumous Works
유공자: Patriots
유교: Confucian
유구: Remains
유등: Lantern
유류피해: Oil Spill
유리: Glass
유림: Confucian Scholars
유문암: Rhyolite
유문암질: Rhyolitic
유배: Exile
유산: Heritage
유산원: Heritage Center
유서: Last Testament
유수부: Magistracy
유수지: Reservoir
유씨: Yu Clan
유아: Children's
유엔군: UN Forces
유자: Citron
유제: Brass
유집: Posthumous Works
유채: Canola Flower
유채꽃: Canola Flower
유통: Distribution
유한회사: Company
유황: Sulfur
유황천: Sulfur Spring
육각: Hexagonal
육각집: Hexagonal House
육경합부: Collection of Six Sutras
육군: Army
육도보설: Sermon on the Six Realms
육씨: Yuk Clan
육아: Parenting
육조대사법보단경: Platform Sutra
육층: Six-story
윤씨: Yun Clan
율무: Job's Tears
율사: Vinaya Master
융경삼년명: Longqing Year 3
융합: Convergence
은빛: Silver
은살아있다: Alive
은어: Sweetfish
은입사: Silver-inlaid
은제: Silver
은하수: Milky Way
은행: Bank
은행사: Banking History
음각: Incised
음식: Food
음악: Music
음악제: Music Festival
음악회: Concert
의거: Uprising
의견: Loyal Dog
의과대학: Medical College
의궤: Royal Protocols
의날: Day
의료: Medical
의림지: Uirimji
의무부대: Medical Unit
의발: Robe and Bowl
의병: Righteous Army
의병장: Righteous Army Leader
의사: Patriot
의상실: Costume Shop
의식구: Ritual Objects
의식집: Ritual Manual
의용소방대: Volunteer Fire Brigade
의좋은: Good
의집: House
이끼: Moss
이력서: Resume
이민사: Emigration History
이발관: Barbershop
이방청: Clerks' Office
이불병립상: Twin Standing Buddhas
이상한: Strange
이수: Stele Capstone
이순신: Yi Sun-sin
이슬람: Islamic
이슬람교: Islamic
이십세기: 20th-century
이십일: '21'
이씨: Yi Clan
이야기: Story
이충무공: Admiral Yi Sun-sin
이팝꽃: Fringe Tree Blossom
이형: Atypical
이화여대: Ewha Womans University
이화여자대학교: Ewha Womans University
익룡: Pterosaur
인간: Human
인견: Rayon
인공: Artificial
인공지능: AI
인권: Human Rights
인도미술: Indian Art
인동장문: Indong Jang Clan
인문: Humanities
인문학: Humanities
인문학당: Humanities School
인물: People
인법당: Dharma Hall
인삼: Ginseng
인쇄: Printing
인어: Mermaid
인왕상: Guardian Statues
인장: Seal
인장함: Seal Case
인재: Talent
인천안목: Eye of Humans and Gods
인출본: Prints
인통: Seal Case
인하대학교: Inha University
인형: Doll
인형극: Puppet
인형극제: Puppet Festival
일대: Area
일록: Diary
일몰: Sunset
일반: General
일보: Ilbo
일본: Japanese
일본군: Japanese Military
일본식: Japanese-style
일본인: Japanese
일본제: Japanese No.
일상: Everyday
일식: Set
일원: Area
일월오봉도: Sun, Moon and Five Peaks Painting
일일: One-day
일제: Japanese Colonial
일제강점기: Japanese Colonial Period
일주: Circuit
일출: Sunrise
잃어버린: Lost
임란: Imjin War
임시: Temporary
임시수도: Wartime Capital
임시정부: Provisional Government
임씨: Im Clan
임진란: Imjin War
임진왜란: Imjin War
입구: Entrance
입안문건: Certificate
입항식: Arrival Ceremony
자갈: Pebble
자갈치: Jagalchi
자금: Funds
자동차: Automobile
자란다: Growing
자료: Archive
자료실: Archives
자료원: Archives
자리돔: Damselfish
자매: Sisters
자본시장: Capital Market
자생: Native
자생화: Native Flower
자수: Embroidery
자연: Nature
자연마당: Nature Park
자연발생: Natural
자연사: Natural History
자연산: Wild
자운영: Milk Vetch
자원: Resources
자원봉사: Volunteer
자원순환: Recycling
자원회수: Resource Recovery
자유: Freedom
자유수호: Freedom Defense
자장면: Jajangmyeon
자전거: Bicycle
자철석: Magnetite
자치통감: Zizhi Tongjian Chronicle
자치통감강목: Outline of the Zizhi Tongjian Chronicle
작약: Peony
작은: Small
작품발표회: Showcase
잔도: Cliff Walk
잔디: Lawn
잔치: Festival
잔탁: Cup and Stand
잠사: Sericulture
잡지: Magazine
장경호: Long-necked Jar
장관청: Officers' Hall
장교: Officers'
장교청: Officers' Hall
장군: General
장군도: General Painting
장난감: Toy
장단콩: Jangdan Soybean
장독대: Jar Terrace
장류: Fermented Sauce
장미: Rose
장미꽃: Rose
장승포: Jangseungpo
장신구: Ornament
장씨: Jang Clan
장어: Eel
장엄수: Embroidery
장익는: Sauce-making
재건: Rebuilding
재난: Disaster
재단: Foundation
재래: Traditional
재미난: Fun
재배: Cultivation
재봉틀: Sewing Machine
재생: Regeneration
재조본: Second Tripitaka Edition
재첩: Marsh Clam
재현: Reenactment
재활용: Recycling
저고리: Jacket
저류: Retention
저류지: Reservoir
저어새: Spoonbill
저작권: Copyright
적거: Exile House
적멸보궁: Jeokmyeolbogung Shrine
적석분구: Stone Mound
적연선사: Master Jeogyeon
적토마도: Red Hare Horse Painting
전: Presumed
전국: National
전기: Electricity
전답양안: Land Register
전당: Center
전도사: Evangelist
전동차: Electric Car
전라남도: Jeollanam-do
전라북도: Jeollabuk-do
전래지: Arrival Site
전례식: Ceremony
전망: View
전문: Specialty
전병: Crepe
전북특별자치도: Jeonbuk
전북특별자치도립: Jeonbuk Provincial
전선: Electric Wire
전설: Legend
전승: Victory
전시: Exhibition
전시림: Display Forest
전시회: Exhibition
전심법요: Essentials of Mind Transmission
전씨: Jeon Clan
전야제: Eve Festival
전어: Gizzard Shad
전용: Only
전원: Country
전쟁: War
전집: Complete Works
전차: Tram
전통: Traditional
전통주: Traditional Liquor
전통차: Traditional Tea
전투: Battle
전패: Royal Tablet
절도사: Commander
절목: Regulations
절부: Faithful Wife
절지문: Branch Design
젊음: Youth
점자: Braille
점자표: Braille Chart
점토광물산지: Clay Mineral Site
젓갈: Salted Seafood
정간보: Music Score
정경부인: Lady
정기: Regular
정류장: Stop
정미소: Rice Mill
정병: Ritual Ewer
정보통신: IT
정보화: Information
정부: Government
정부인: Lady
정상: Summit
정수센터: Water Purification Center
정수장: Water Purification Plant
정씨: Jeong Clan
정월대보름: First Full Moon
정유재란: Imjin War
정육점: Butcher Shop
정판: Commemorative Plaque
젖병: Baby Bottle
제구: Ritual Utensils
제국대학: Imperial University
제기: Ritual Vessels
제다: Tea-making
제방: Embankment
제방림: Protective Forest
제빵소: Bakery
제빵점: Bakery
제사공장: Silk Mill
제상: Other Statues
제석: Indra
제석도: Indra Painting
제석천: Indra
제석천도: Indra Painting
제석천왕상: Indra Statue
제수변실: Valve House
제야: New Year's Eve
제야의종: New Year's Bell
제작: Production
제작소: Workshop
제전: Festival
제조: Manufacturing
제조창: Factory
제주마: Jeju Horse
제주특별자치도: Jeju
제철: Ironworks
제헌국회: Constituent Assembly
조가비: Seashell
조각: Sculpture
조각가: Sculptor
조각보: Patchwork
조개: Clam
조개구이: Grilled Clam
조개잡이: Clam Digging
조력: Tidal Power
조류: Bird
조리: Culinary
조명: Lighting
조사서: Survey
조사진영: Patriarchs' Portraits
조상경: Sutra on Making Buddha Images
조선: Joseon
조선소: Shipyard
조선시대: Joseon
조선일보: Chosun Ilbo
조선전도: Map of Joseon
조선해양: Shipbuilding and Marine
조성: Development
조세: Tax
조씨: Jo Clan
조왕도: Kitchen God Painting
조족등: Patrol Lantern
조합: Cooperative
조합원: Members'
조형: Sculpture
족발: Pig's Trotter
족보함: Genealogy Case
족욕: Foot Bath
족욕장: Foot Bath
족욕탕: Foot Bath
존상도: Deity Painting
종거: Bell Frame
종교: Religion
종묘제례악: Jongmyo Ritual Music
종법사: Head Dharma Master
종사관: Officer
종이: Paper
종이비행기: Paper Airplane
종자: Seed
종점: Terminus
종중: Clan
종합: General
종회소: Clan Hall
좌대: Pedestal
좌목: Roster
좌수영: Jwasuyeong
주간: Week
주거: Residential
주교: Bishop
주교좌: Cathedral
주꾸미: Webfoot Octopus
주년: Anniversary
주둔소: Police Post
주막: Tavern
주말: Weekend
주머니: Pouch
주민: Residents'
주변탑재: Pagoda Stones
주본: Zhou Version
주식회사: Company
주심경: Heart Sutra Commentary
주씨: Ju Clan
주정공장: Alcohol Factory
죽방렴: Bamboo Weir
준공기: Completion Record
준호구: Household Register
줄다리기: Tug-of-war
중건: Reconstruction
중구청: Jung-gu Office
중국: Chinese
중남미: Latin American
중대본부: Company Headquarters
중수: Renovation
중수록: Renovation Records
중앙: Jungang
중앙성원: Central Mosque
중학교: Middle School
중화가: Chinatown
쥐라기: Jurassic
증권: Securities
증도가: Song of Enlightenment
증직: Posthumous Appointment
지구: District
지구별: Earth
지구촌: Global
지국: Branch Office
지대: Area
지리: Geography
지리산: Jirisan
지방: Regional
지사공관: Governor's Residence
지상군: Ground Forces
지속가능: Sustainable
지식: Knowledge
지씨: Ji Clan
지역난방공사: District Heating Corporation
지원: Support
지장경: Ksitigarbha Sutra
지장보살: Ksitigarbha
지장보살도: Ksitigarbha Painting
지장보살본원경: Ksitigarbha Sutra
지장삼존: Ksitigarbha Triad
지장삼존도: Ksitigarbha Triad Painting
지장상: Ksitigarbha Statue
지장시왕: Ksitigarbha and Ten Kings
지장시왕상: Ksitigarbha and Ten Kings
지장시왕탱: Ksitigarbha and Ten Kings Painting
지장십왕도: Ksitigarbha and Ten Kings Painting
지장탱: Ksitigarbha Painting
지장탱화: Ksitigarbha Painting
지적: Cadastral
지점: Branch
지중해: Mediterranean
지질: Geology
지평리: Jipyeong-ri
지하: Underground
지형: Landform
지혜: Wisdom
직물: Textile
진달래: Azalea
진도개: Jindo Dog
진료: Medical Care
진본: Jin Version
진씨: Jin Clan
진언집: Mantra Collection
진연도: Royal Banquet Painting
진연도병: Royal Banquet Screen
진원지: Origin
진정서: Petition
진주강문: Jinju Kang Clan
진주유문: Jinju Yu Clan
진필: Calligraphy
진휼청: Relief Office
진흥원: Institute
질문들: Questions
집: House
집강소: Peasant Army Office
집모양: House-shaped
집수리: Home Repair
집안: Family
징비록: Book of Corrections
짬뽕: Jjamppong
짱뚱어: Mudskipper
쭈꾸미: Webfoot Octopus
찐빵: Steamed Bun
찜갈비: Braised Rib
찜질: Sauna
차: Tea
차량기지: Train Depot
차량사업소: Train Depot
차씨: Cha Clan
찰방: Post Officer
찰옥수수: Corn
참꽃: Azalea
참다래: Kiwi
참두릅: Angelica Shoot
참봉: Official
참살이: Well-being
참숯: Charcoal
참여자: Participants
참외: Melon
참장: Major General
참전: War Veterans
참판: Vice Minister
창간호: First Issue
창고: Warehouse
창립: Founding
창업: Startup
창의: Creativity
창의록: Righteous Army Records
창작: Creative
창작품: Artwork
창조: Creation
찾아라: Find
채석장: Quarry
채씨: Chae Clan
책: Book
책가도: Bookshelf Painting
책방: Bookshop
처: Wife
처녀상: Maiden Statue
처리장: Treatment Plant
천국: Paradise
천년: Millennium
천도교: Cheondogyo
천룡탱화: Guardian Deities Painting
천만송이: Ten Million
천문: Astronomy
천문도: Star Chart
천문인: Astronomers'
천변: Streamside
천상열차분야지도: Celestial Chart
천상의: Heavenly
천수관음: Thousand-armed Avalokitesvara
천수관음도: Thousand-armed Avalokitesvara Painting
천연: Natural
천연물: Natural Products
천오백: 1,500
천오백불전: 1,500 Buddhas Hall
천일: Cheonil
천일홍: Globe Amaranth
천자문: Thousand Character Classic
천적: Natural Enemy
천제봉행: Heaven Rite
천주교: Catholic
천지명양수륙재의찬요: Water and Land Ritual Manual
철기시대: Iron Age
철도: Railway
철새: Migratory Bird
철장: Iron Mine
철제: Iron
철조: Iron
철쭉: Royal Azalea
철쭉제: Royal Azalea Festival
철화: Underglaze Iron
철확: Cauldron
첨단: High-tech
청개구리: Tree Frog
청구서: Invoice
청년: Youth
청동: Bronze
청동금고: Bronze Gong
청동기: Bronze Age
청동기시대: Bronze Age
청동반자: Bronze Gong
청동북: Bronze Gong
청보리: Green Barley
청사초롱: Lantern
청소년: Youth
청자: Celadon
청춘: Youth
청풍김문: Cheongpung Kim Clan
청화: Underglaze Blue
체련: Fitness
체류지: Residence Site
체육: Sports
초간본: First Edition
초고: Draft
초고본: Draft
초교: Elementary School
초등: Elementary
초등학교: Elementary School
초록: Green
초본: Draft
초서: Cursive Script
초석: Foundation Stones
초원: Meadow
초의선사: Master Choui
초조본: First Tripitaka Edition
초충도: Plants and Insects Painting
초충도병: Plants and Insects Screen
촌: Village
촛대: Candlestick
총부: Headquarters
총사령부: Headquarters
총지도: Map
촬영: Filming
최씨: Choe Clan
최초: First
추기경: Cardinal
추리: Mystery
추모: Memorial
추씨: Chu Clan
추어: Loach Soup
추어탕: Loach Soup
추억: Memories
축구: Football
축산: Livestock
축산물: Meat
축음기: Gramophone
축전: Festival
축제: Festival
축하문: Congratulatory Message
춘화: Erotic Art
출장소: Branch Office
출토: Excavated
출판: Publishing
춤: Dance
춤추는: Dancing
충무공: Chungmugong
충신: Loyal Subject
충절: Loyalty
충청남도: Chungcheongnam-do
충청북도: Chungcheongbuk-do
충효: Loyalty and Filial Piety
취락: Settlement
측간: Toilet
측우대: Rain Gauge Pedestal
측지: Geodetic
측후소: Weather Station
층상: Layered
치맥: Chicken and Beer
치문경훈: Admonitions for Monks
치성광: Tejaprabha
치유: Healing
치유의: Healing
치의학: Dentistry
친가: Family Home
친구: Friend
친수: Waterfront
친필: Handwritten
친화: Friendly
친환경: Eco-friendly
칠보문: Seven Treasures Design
칠불: Seven Buddhas
칠성탱: Seven Stars Painting
칠성탱화: Seven Stars Painting
칠여래번: Seven Buddhas Banners
칠원윤문: Chirwon Yun Clan
칠존도: Seven Deities Painting
칠층: Seven-story
칠화상: Seven Masters
침구류: Bedding
침대: Bed
침례: Baptist
침투로: Infiltration Route
칼: Sword
커피콩: Coffee Bean
컵밥: Cup Rice
코끼리: Elephant
콩: Bean
콩꽃: Bean Flower
콩돌: Pebble
큰: Big
큰잔치: Festival
키조개: Pen Shell
타자기: Typewriter
타조: Ostrich
타종: Bell-ringing
타종식: Bell-ringing Ceremony
탁본첩: Album of Rubbings
탁씨: Tak Clan
탄광: Coal Mine
탄산: Carbonated
탄생: Birth
탄소중립: Carbon Neutrality
탄요: Charcoal Kiln
탈: Mask
탈놀이: Mask Play
탈춤: Mask Dance
탐구: Discovery
탐구원: Discovery Center
탐방: Tour
탐방선: Tour Boat
탐사선: Tour Boat
탐험: Exploration
탐험대: Expedition
탑신석: Pagoda Body Stone
태권도: Taekwondo
태양: Sun
태자: Crown Prince
태평성대: Taepyeong Seongdae
택견원: Taekkyeon Center
텃밭: Kitchen Garden
테라스점: Terrace Branch
토기: Earthenware
토끼: Rabbit
토담집: Mud-walled House
토벌: Suppression
토속: Native
토속어류: Native Fish
토속어종: Native Fish
토요: Saturday
토종: Native
토종어류: Native Fish
토지: Land
토지금고: Tojigeumgo
토지명기대장: Land Register
토층: Soil Layers
통나무: Log
통상복: Everyday Uniform
통신: Communications
통신사: Envoys
통일: Unification
통일신라: Unified Silla
퇴적암: Sedimentary Rock
퇴적암층: Sedimentary Strata
투구: Helmet
특구: Special Zone
특례시: ''
특별: Special
특별시: ''
특별전: Special Exhibition
특성화: Specialty
특화: Specialty
파리장서: Paris Petition
파병용사: Veterans
파수의식: Guard Ceremony
파초: Plantain
판관: Magistrate
판매: Sale
판매관: Sales Hall
판매전: Sales Fair
판본: Edition
판상절리: Platy Joints
판서: Minister
판소리: Pansori
판옥선: Warship
판화: Printmaking
팔각: Octagonal
팔각형: Octagonal
팔경: Eight Views
팔경도: Eight Views Painting
팔곡병: Eight-panel Screen
팔공산: Palgongsan
팔금강도: Eight Vajra Guardians Painting
팔도지도: Map of the Eight Provinces
팔만대장경: Tripitaka Koreana
팔상도: Eight Scenes of the Buddha's Life
팔화상: Eight Masters
패루: Gate
편백: Cypress
편병: Flat Bottle
평생: Lifelong
평야: Plain
평원: Plain
평전: Plateau
평화: Peace
평화의종: Peace Bell
평화제: Peace Festival
폐광촌: Former Mining Village
폐비: Deposed Queen
포고문: Decree
포도: Grape
포로: POW
포장마차: Food Stall
포차: Food Stall
포항함: ROKS Pohang
폭탄: Bomb
표본: Specimen
표준: Standard
표지: Cover
표해록: Record of Drifting at Sea
표형병: Gourd-shaped Bottle
푸른: Green
풀꽃: Wildflower
풀짚: Straw
풍력발전: Wind Power
풍물: Folk
풍요: Abundance
풍천임문: Pungcheon Im Clan
풍혈: Wind Hole
피란수도: Wartime Capital
피크닉장: Picnic Area
핀슨관: Pinson Hall
필: ''
필묵: Calligraphy
필사: Handwritten
필사본: Manuscript
필통: Brush Holder
하구: Estuary
하구둑: Estuary Barrage
하굿둑: Estuary Barrage
하늘: Sky
하대석: Base Stone
하류: Downstream
하부: Lower
하씨: Ha Clan
하안단구: River Terrace
하얀: White
하이트진로: HiteJinro
학교: School
학도병: Student Soldiers
학도의용군: Student Volunteers
학도의용대: Student Volunteers
학생: Student
학술정보관: Library
학습: Learning
한가위: Chuseok
한강: Hangang River
한겨울: Midwinter
한과: Confectionery
한국: Korea
한국은행: Bank of Korea
한국전: Korean War
한글: Hangeul
한돈: Korean Pork
한라산: Hallasan
한란: Orchid
한림대학교: Hallym University
한마당: Festival
한마음: Hanmaeum
한미친선: Korea-US Friendship
한민족: Korean
한반도: Korean Peninsula
한방: Herbal Medicine
한복: Hanbok
한센병: Hansen's Disease
한식: Korean Food
한씨: Han Clan
한약방: Herbal Pharmacy
한약재: Medicinal Herb
한여름밤: Midsummer Night
한우: Korean Beef
한우산: Hanusan
한의약: Korean Medicine
한의원: Korean Medicine Clinic
한의학: Korean Medicine
한인애국단원: Korean Patriotic Corps
한지: Hanji
한지원: Hanji Center
한탄강: Hantangang River
한화: Hanwha
할머니: Grandmother
할미꽃: Pasqueflower
할아버지: Grandfather
함: Case
함께: Together
함께하는: Together
함상: Naval Ship
함성: Outcry
함씨: Ham Clan
함초: Glasswort
함풍: Xianfeng
합동: Joint
합숙소: Dormitory
항공: Aviation
항공기: Aircraft
항노화: Anti-aging
항로표지관리소: Lighthouse
항일: Anti-Japanese
항쟁: Uprising
항축제: Port Festival
해골: Skull
해관: Customs
해국: Seaside Aster
해군: Navy
해넘이: Sunset
해녀: Haenyeo
해돋이: Sunrise
해뜨는: Sunrise
해맞이: Sunrise
해바라기: Sunflower
해병대: Marine Corps
해상: Marine
해설: Commentary
해송: Black Pine
해수: Seawater
해수찜: Seawater Bath
해수탕: Seawater Bath
해시계: Sundial
해안변: Seaside
해안지도: Coastal Map
해양: Marine
해우소: Toilet
해저: Undersea
해전: Naval Battle
해조류: Seaweed
해중: Undersea
해풍: Sea Breeze
해학반도도: Cranes and Peaches Painting
해협: Strait
핵융합: Nuclear Fusion
핸더슨관: Henderson Hall
햇살: Sunshine
행복: Happy
행복한: Happy
행사: Event
행서: Semi-cursive Script
행적록: Biography
행정: Administration
향기: Fragrance
향안: Local Gentry Register
향안류: Local Gentry Register
향약: Village Code
향약집성방: Compendium of Native Prescriptions
향청: Local Council Hall
향토: Local
향토사: Local History
향합: Incense Case
허가신청서: Permit Application
허리띠: Belt
허씨: Heo Clan
헌법재판소: Constitutional Court
헌병: Military Police
헌정: Constitutional Government
헌책방: Used Bookshop
헌혈: Blood Donation
헨리관: Henry Hall
혁명: Revolution
현감: Magistrate
현대: Hyundai
현대문학: Modern Literature
현대미술: Contemporary Art
현대미술관: Museum of Contemporary Art
현대미술제: Contemporary Art Festival
현령: Magistrate
현씨: Hyeon Clan
현왕탱: Underworld King Painting
협궤: Narrow-gauge
협동: Cooperative
협동조합: Cooperative
협력: Cooperation
협회: Association
형방청: Justice Office
형상물: Figure
형제: Brothers
형형색색: Colorful
호국: Patriots'
호남권: Honam
호두: Walnut
호떡: Hotteok
호박: Pumpkin
호반: Lakeside
호선: Line
호수변: Lakeside
호적대장: Family Registers
호조판서: Minister
혼천의: Armillary Sphere
홍매화: Red Plum Blossom
홍보: Promotion
홍삼: Red Ginseng
홍씨: Hong Clan
홍어: Skate
홍조단괴: Rhodolith
홍패: Examination Certificate
화가: Painter
화강섬록암: Granodiorite
화교: Overseas Chinese
화로구이: Charcoal Grill
화문석: Sedge Mat
화백: Painter
화상: Master
화석지: Fossil Site
화실: Art Studio
화엄경: Avatamsaka Sutra
화장실: Toilet
화장품: Cosmetics
화조문: Flower and Bird Design
화촉: Wedding Candles
화폐: Money
화합: Harmony
화훼문: Floral Design
화훼문병: Floral Bottle
환경: Environment
환경공단: Environment Corporation
환경성: Environmental
환국: Homecoming
환상: Fantasy
환영회: Welcome Party
활공장: Paragliding Site
활성화: Revitalization
활어: Live Fish
활어회: Raw Fish
활축제: Archery Festival
활판: Letterpress
황근: Yellow Hibiscus
황금: Golden
황금박쥐: Golden Bat
황금빛: Golden
황새: Stork
황씨: Hwang Clan
황제: Emperor
황토: Red Clay
황포돛대: Sailboat
황포돛배: Sailboat
황후: Empress
횃불: Torch
회계문서: Account Books
회관: Hall
회록: Minutes
회의실: Conference Hall
회장: Chairman
횟집: Raw Fish
효경: Classic of Filial Piety
효녀: Filial Daughter
효문화: Filial Culture
효부: Filial Daughter-in-law
효소: Enzyme
효열: Filial Piety
효열부: Filial Wife
효자: Filial Son
효자동: Hyoja-dong
효자리: Hyoja-ri
효행: Filial Piety
후면: Rear
후문: Back Gate
후불벽화: Altar Mural
후불탱화: Altar Painting
후불홍탱: Red Altar Painting
후불흑탱: Black Altar Painting
후예: Descendants
훈련교재: Training Manual
훈몽자회: Hunmongjahoe Primer
휴가촌: Holiday Village
휴게: Rest
휴게소: Rest Stop
휴대용: Portable
휴식: Rest
휴양: Recreation
휴양지: Recreation Area
휴양촌: Holiday Village
흉배: Rank Badge
흑돼지: Black Pork
흑염소: Black Goat
흑유: Black-glazed
흑유호: Black-glazed Jar
흙살리기: Soil Restoration
희곡: Play
희망: Hope
희생: Victims
희생자: Victims
흰: White
