# Korean words that occur inside names, with their English form. An empty value drops an honorific.
가요제: Song Festival
가을: Autumn
가족: Family
간독: Letters
간독첩: Album of Letters
간첩: Album of Letters
갈대: Reed
감귤: Tangerine
감로탱: Nectar Ritual Painting
감로탱화: Nectar Ritual Painting
감지금니: Gold on Indigo Paper
감지은니: Silver on Indigo Paper
갑주: Armor
강씨: Kang Clan
강원도: Gangwon-do
강원특별자치도: Gangwon
개항장: Open Port
거리극: Street Theater
거북선: Turtle Ship
건강: Health
건륭: Qianlong
건축: Architecture
건칠: Dry-lacquered
걷기: Walking
겨울: Winter
경관: Scenic
경기도: Gyeonggi-do
경상남도: Gyeongsangnam-do
경상북도: Gyeongsangbuk-do
경찰서: Police Station
계단: Stairs
계첩: Gathering Album
고간첩: Album of Old Letters
고구려: Goguryeo
고등학교: High School
고래: Whale
고랭지: Highland
고려: Goryeo
고문헌: Documents
고씨: Go Clan
고추: Chili Pepper
고추장: Gochujang
고판화: Old Woodblock Print
곤충: Insect
공간: Space
공룡: Dinosaur
공사관: Legation
공설: Public
공신: Meritorious Subject
공연: Performance
공예: Craft
공작소: Workshop
공장: Factory
공항: Airport
곶자왈: Gotjawal
과학: Science
과학원: Science Institute
관광: Tourist
관광단지: Tourist Complex
관광지: Tourist Area
관련: Related
관복: Official Robe
관세음보살: Avalokitesvara
관음도: Avalokitesvara Painting
관음보살: Avalokitesvara
관음보살도: Avalokitesvara Painting
광배: Mandorla
광복군: Liberation Army
광역시: ''
괘불함: Hanging Painting Case
교구청: Diocese Office
교육: Education
교육청: Office of Education
교첩: Letter of Appointment
교통: Transport
구: Former
구기자: Goji Berry
구립: District
구민: Residents'
구석기: Paleolithic
구청: District Office
구층: Nine-story
구품도: Pure Land Painting
국가: National
국가유산: Heritage
국립: National
국민관광지: Public Recreation Area
국악: Gugak
국제: International
국토정중앙: Center of Korea
국화: Chrysanthemum
국화리: Gukhwa-ri
군립: County
군민: Residents'
군청: County Office
권: Volume
권속: Attendants
권속상: Attendants
권씨: Gwon Clan
권역: Area
그림책: Picture Book
극락구품도: Pure Land Painting
근대: Modern
근사록: Reflections on Things at Hand
근현대: Modern
금동: Gilt-bronze
금제: Gold
기념: Memorial
기념품: Souvenir
기독교: Christian
기록물: Records
기상: Weather
기술: Technology
기차: Train
기후변화: Climate Change
김씨: Kim Clan
김치: Kimchi
꽃: Flower
꽃양귀비: Poppy
꽃피는: Blooming
나눔: Sharing
나라: Land
나비: Butterfly
나전: Mother-of-pearl
나한: Arhat
나한상: Arhat Statues
낙동강: Nakdonggang River
낙조: Sunset
낚시: Fishing
남씨: Nam Clan
노동자: Workers'
노씨: Noh Clan
노을: Sunset
녹색: Green
녹지: Green
녹차: Green Tea
농경: Agriculture
농민: Farmers'
농산물: Produce
농악: Nongak
농업: Agriculture
농업회사법인: Farm Company
농촌: Farming
농특산물: Local Produce
눈꽃: Snow
다라니: Dharani
다라니경: Dharani Sutra
다문화: Multicultural
다층: Multi-story
단오제: Dano Festival
단지: Complex
단풍: Autumn Foliage
달맞이: Dalmaji
달빛: Moonlight
대가야: Daegaya
대관람차: Ferris Wheel
대관령: Daegwallyeong
대교구청: Archdiocese Office
대군: Daegun
대례복: Court Dress
대반야바라밀다경: Perfection of Wisdom Sutra
대반열반경: Nirvana Sutra
대방광원각수다라요의경: Sutra of Perfect Enlightenment
대방광원각약소주경: Commentary on the Sutra of Perfect Enlightenment
대불정여래밀인수증요의제보살만행수능엄경: Surangama Sutra
대선사: Seon Master
대세지: Mahasthamaprapta
대왕: King
대잔치: Festival
대장경: Tripitaka
대좌: Pedestal
대첩: Victory
대청호: Daecheongho
대축제: Festival
대통령: President
대학교: University
대한민국: Korea
대한불교조계종: Jogye Order
대한제국: Korean Empire
대혜보각선사서: Letters of Master Dahui
대회: Contest
도깨비: Goblin
도량장엄번: Ritual Banners
도립: Provincial
도서관: Library
도서전: Book Fair
도시: City
도예: Ceramics
도자: Ceramics
도자기: Ceramics
도첩: Painting Album
도토리: Acorn
도포: Robe
도호부: Dohobu
독립: Independence
독립운동: Independence Movement
독서: Reading
독성상: Hermit Sage Statue
독성탱: Hermit Sage Painting
독성탱화: Hermit Sage Painting
돌담: Stone Wall
동국여지승람: Survey of the Geography of Korea
동물: Animal
동백: Camellia
동자상: Child Attendant Statue
동학농민군: Donghak Peasant Army
동학농민혁명: Donghak Peasant Revolution
동학혁명: Donghak Revolution
들꽃: Wildflower
딸기: Strawberry
류씨: Ryu Clan
마늘: Garlic
마애: Rock-carved
막걸리: Makgeolli
막국수: Makguksu
만세운동: Independence Rally
만화: Comics
매립지: Landfill
매죽문: Plum and Bamboo Design
매화: Plum Blossom
맥주: Beer
맷돌: Millstone
먹거리: Food
먹자: Food
메밀: Buckwheat
명상: Meditation
명성황후: Empress Myeongseong
명현간독: Letters of Eminent Scholars
모란문: Peony Design
목각: Wood-carved
목사: Pastor
목재: Wood
목제: Wooden
목조: Wooden
몽골: Mongolia
몽돌: Pebble
몽산화상: Master Mengshan
무궁화: Mugunghwa
무신도: Shamanic Paintings
무장애: Barrier-free
무지개: Rainbow
무형: Intangible
문간채: Gate Wing
문수보살: Manjusri
문씨: Mun Clan
문적: Documents
문중: Clan
문학: Literature
문학산: Munhaksan
문학제: Literature Festival
문화: Culture
문화류씨: Munhwa Ryu Clan
문화원: Cultural Center
문화유산: Heritage
문화재: Heritage
문화제: Festival
물: Water
물결: Wave
물놀이장: Water Playground
물레방아: Waterwheel
미륵보살: Maitreya
미술: Art
미술제: Art Festival
미술품: Artwork
민물고기: Freshwater Fish
민속: Folk
민씨: Min Clan
민주: Democracy
민주지산: Minjujisan
민주화: Democratization
민화: Folk Painting
및: and
바다: Sea
바람개비: Pinwheel
박람회: Expo
박사: ''
박사진: Park Sa-jin
박씨: Park Clan
반공: Anti-communist
반달가슴곰: Moon Bear
반딧불: Firefly
반딧불이: Firefly
반려견: Dog
반려동물: Pet
발상지: Birthplace
발효: Fermentation
밤: Night
밤의: Night
방송: Broadcasting
방송국: Broadcasting Station
방아다리: Bangadari
배수지: Reservoir
배씨: Bae Clan
배자예부운략: Rhyme Dictionary
백두대간: Baekdudaegan
백악기: Cretaceous
백운대: Baegundae
백의관음: White-robed Avalokitesvara
백자: White Porcelain
백자호: White Porcelain Jar
백제: Baekje
백지묵서: Ink on White Paper
백화점: Department Store
버섯: Mushroom
법고: Dharma Drum
법당: Dharma Hall
법첩: Calligraphy Album
벚꽃: Cherry Blossom
벽화: Mural
변상도: Sutra Illustration
변씨: Byeon Clan
별빛: Starlight
별서: Villa
별장첩: Album of Farewell Poems
병원: Hospital
보부상: Peddlers'
보살: Bodhisattva
보전지역: Conservation Area
복분자: Black Raspberry
복합: Multi-use
본점: Main Branch
봄: Spring
봄꽃: Spring Flower
봄의: Spring
봉투: Envelope
부모은중경: Sutra of Parental Love
부부: Couple
부부인: Lady
부원군: Buwongun
분재기: Inheritance Record
분청사기: Buncheong Ware
불고기: Bulgogi
불교: Buddhist
불꽃: Fireworks
불보살: Buddha and Bodhisattva
불빛: Light
불서: Buddhist Books
불설대보부모은중경: Sutra of Parental Love
불설사십이장경: Sutra of Forty-two Chapters
불설수생경: Sutra on Receiving Life
불설아미타경: Amitabha Sutra
불설예수시왕생칠경: Sutra of the Ten Kings
불설장수멸죄호제동자다라니경: Longevity Sutra
불연: Buddhist Palanquin
불조삼경: Three Sutras of the Buddha and Patriarchs
비로자나: Vairocana
비빔밥: Bibimbap
비행장: Airfield
빛: Light
빛의: Light
빨치산: Partisan
사과: Apple
사랑채: Sarangchae
사리구: Reliquaries
사리함: Reliquary
사명대사: Master Samyeong
사자도: Messenger Painting
사적기: Chronicle
사제관: Rectory
사진: Photo
사진제: Photo Festival
사천왕도: Four Guardian Kings Painting
산나물: Wild Greens
산림: Forest
산수도: Landscape Painting
산수유: Sansuyu
산업: Industry
산책: Walk
산촌: Mountain
삼강행실도: Illustrated Conduct of the Three Bonds
삼국유사: Samguk Yusa
삼불: Triad
삼성전자: Samsung Electronics
삼성화재: Samsung Fire
삼세불: Buddhas of Three Ages
삼세불도: Buddhas of Three Ages Painting
삼신불도: Buddha Trinity Painting
삼장보살도: Three Bodhisattvas Painting
삼장탱: Three Bodhisattvas Painting
삼장탱화: Three Bodhisattvas Painting
삼전패: Royal Prayer Tablets
삼존: Triad
삼존도: Triad Painting
삼층: Three-story
삼화상: Three Masters
상감: Inlaid
상교정본자비도량참법: Repentance Ritual of Compassion
상량문: Ridge Beam Inscription
상륙작전: Landing Operation
상사화: Spider Lily
상상마당: Sangsang Madang
상설: Permanent
새벽: Dawn
새우젓: Salted Shrimp
새해: New Year
새해맞이: New Year
샛강: Saetgang
생명: Life
생물자원: Biological Resources
생태: Ecological
생활: Living
생활사: Daily Life
서산대사: Master Seosan
서씨: Seo Clan
서예관: Calligraphy Museum
서점: Bookshop
석가: Sakyamuni
석가모니: Sakyamuni
석물: Stonework
석사자: Stone Lion
석수상: Stone Animal
석조: Stone
석종형: Bell-shaped
석탄: Coal
선교사: Missionary
선문염송집: Collection of Seon Verses
선비: Seonbi
선사: Prehistoric
선사시대: Prehistoric
선생: ''
선생안: Register of Officials
선생집: Collected Works
선인장: Cactus
선종영가집: Seon Writings of Yongjia
설악산: Seoraksan
섬진강: Seomjingang River
성공회: Anglican
성보: Buddhist Treasure
세계: World
세보: Genealogy
세종대왕: King Sejong
소금: Salt
소금강: Sogeumgang
소금산: Sogeumsan
소류지: Reservoir
소장: Collection
소조: Clay
속리산: Songnisan
손씨: Son Clan
솔바람: Pine Breeze
송씨: Song Clan
수국: Hydrangea
수녀원: Convent
수녀회: Convent
수달: Otter
수륙무차평등재의촬요: Water and Land Ritual Manual
수리조합: Irrigation Association
수박: Watermelon
수변: Waterside
수산물: Seafood
수영장: Swimming Pool
수원지: Reservoir
수월관음: Water-moon Avalokitesvara
수월관음도: Water-moon Avalokitesvara Painting
수자원: Water Resources
수학: Mathematics
순교자: Martyrs
순국: Fallen
순국선열: Fallen Patriots
순국용사: Fallen Patriots
순두부: Soft Tofu
순례: Pilgrimage
술: Liquor
숲속: Forest
승마: Horse Riding
시립: Municipal
시민: Citizens'
시배지: First Plantation
시설: Facility
시왕상: Ten Kings
시인: Poet
시집: Poems
시첩: Poetry Album
식물: Plant
신라: Silla
신생대: Cenozoic
신석기: Neolithic
신씨: Sin Clan
신중탱화: Guardian Deities Painting
신증: Expanded
실기: Records
심씨: Sim Clan
십육나한: Sixteen Arhats
십육나한도: Sixteen Arhats Painting
십육나한상: Sixteen Arhats
십장생도: Ten Symbols of Longevity Painting
십층: Ten-story
십현담요해: Commentary on the Ten Profound Verses
아라뱃길: Ara Waterway
아리랑: Arirang
아미타: Amitabha
아미타불: Amitabha
아미타불도: Amitabha Painting
안씨: An Clan
안전: Safety
애견: Dog
야간: Night
야생화: Wildflower
야외: Outdoor
야행: Night Tour
약사불: Medicine Buddha
약사불도: Medicine Buddha Painting
약사여래: Medicine Buddha
약사여래도: Medicine Buddha Painting
약초: Medicinal Herb
양각: Relief
양떼: Sheep
양씨: Yang Clan
양파: Onion
어린왕자: Little Prince
어린이: Children's
어울림: Eoullim
어울마당: Eoul Madang
어촌: Fishing
어필: Royal Calligraphy
어필첩: Royal Calligraphy Album
억새: Silver Grass
여객: Passenger
여객선: Ferry
여관: Inn
여래: Buddha
여래불: Buddha
여름: Summer
여성: Women's
여자대학교: Women's University
여행: Trip
역사: History
연구소: Institute
연구원: Institute
연극: Theater
연극제: Theater Festival
연꽃: Lotus
열녀: Faithful Wife
열사: Patriot
영농조합: Farm Cooperative
영농조합법인: Farm Cooperative
영산회: Vulture Peak Assembly
영산회상: Vulture Peak Assembly
영상: Media
영연방: Commonwealth
영화: Film
영화제: Film Festival
예념미타도량참법: Amitabha Repentance Ritual
예복: Ceremonial Dress
예수시왕생칠재의찬요: Ten Kings Ritual Manual
예술: Arts
예술원: Arts Center
예술인: Artists'
예술제: Arts Festival
예절: Etiquette
옛: Former
오백나한상: Five Hundred Arhats
오씨: Oh Clan
오징어: Squid
오층: Five-story
온천천: Oncheoncheon
옷: Clothes
옹기: Onggi
옹주: Ongju
왕조실록: Dynasty Annals
왜가리: Heron
외국인: Foreign
우주: Space
우체국: Post Office
운동: Movement
운동장: Stadium
운룡문: Cloud and Dragon Design
운룡문호: Cloud and Dragon Jar
원도심: Old Town
원자력: Nuclear Power
원패: Prayer Tablet
원효대사: Master Wonhyo
유가사지론: Yogacarabhumi Treatise
유공자: Patriots
유교: Confucian
유산: Heritage
유수지: Reservoir
유씨: Yu Clan
유아: Children's
유채: Canola Flower
유채꽃: Canola Flower
육경합부: Collection of Six Sutras
육조대사법보단경: Platform Sutra
윤씨: Yun Clan
은입사: Silver-inlaid
은제: Silver
은행: Bank
음각: Incised
음식: Food
음악: Music
음악제: Music Festival
음악회: Concert
의료: Medical
의림지: Uirimji
의병: Righteous Army
의병장: Righteous Army Leader
의사: Patriot
의식구: Ritual Objects
의용소방대: Volunteer Fire Brigade
의집: House
이순신: Yi Sun-sin
이씨: Yi Clan
이야기: Story
이충무공: Admiral Yi Sun-sin
인공: Artificial
인공지능: AI
인문: Humanities
인삼: Ginseng
인왕상: Guardian Statues
인형: Doll
인형극: Puppet
인형극제: Puppet Festival
일본: Japanese
일본식: Japanese-style
일원: Area
일제: Japanese Colonial
일출: Sunrise
임시수도: Wartime Capital
임시정부: Provisional Government
임씨: Im Clan
임진왜란: Imjin War
자갈: Pebble
자갈치: Jagalchi
자동차: Automobile
자료: Archive
자수: Embroidery
자연: Nature
자연발생: Natural
자연사: Natural History
자원순환: Recycling
자유: Freedom
자전거: Bicycle
자치통감: Zizhi Tongjian Chronicle
자치통감강목: Outline of the Zizhi Tongjian Chronicle
작은: Small
잔치: Festival
장군: General
장난감: Toy
장미: Rose
장승포: Jangseungpo
장신구: Ornament
장씨: Jang Clan
장어: Eel
재단: Foundation
재래: Traditional
재조본: Second Tripitaka Edition
저류지: Reservoir
적멸보궁: Jeokmyeolbogung Shrine
전: Presumed
전국: National
전당: Center
전라남도: Jeollanam-do
전라북도: Jeollabuk-do
전북특별자치도: Jeonbuk
전시: Exhibition
전시회: Exhibition
전씨: Jeon Clan
전용: Only
전쟁: War
전통: Traditional
전투: Battle
전패: Royal Tablet
젓갈: Salted Seafood
정미소: Rice Mill
정병: Ritual Ewer
정보화: Information
정부인: Lady
정씨: Jeong Clan
정월대보름: First Full Moon
정유재란: Imjin War
제석도: Indra Painting
제석천: Indra
제석천도: Indra Painting
제석천왕상: Indra Statue
제전: Festival
제주특별자치도: Jeju
조각: Sculpture
조상경: Sutra on Making Buddha Images
조선: Joseon
조선소: Shipyard
조선시대: Joseon
조씨: Jo Clan
조왕도: Kitchen God Painting
족욕: Foot Bath
종이비행기: Paper Airplane
종중: Clan
종합: General
좌수영: Jwasuyeong
주꾸미: Webfoot Octopus
주년: Anniversary
주식회사: Company
줄다리기: Tug-of-war
중앙: Jungang
중학교: Middle School
지구: District
지리산: Jirisan
지속가능: Sustainable
지장경: Ksitigarbha Sutra
지장보살: Ksitigarbha
지장보살본원경: Ksitigarbha Sutra
지장삼존: Ksitigarbha Triad
지장삼존도: Ksitigarbha Triad Painting
지장시왕: Ksitigarbha and Ten Kings
지장시왕상: Ksitigarbha and Ten Kings
지장십왕도: Ksitigarbha and Ten Kings Painting
지장탱: Ksitigarbha Painting
지장탱화: Ksitigarbha Painting
지점: Branch
지질: Geology
진달래: Azalea
진언집: Mantra Collection
진연도: Royal Banquet Painting
진흥원: Institute
집: House
차: Tea
차량사업소: Train Depot
찰옥수수: Corn
참봉: Chambong
참살이: Well-being
참전: War Veterans
참판: Champan
창고: Warehouse
창작: Creative
책방: Bookshop
처녀상: Maiden Statue
천도교: Cheondogyo
천문: Astronomy
천수관음: Thousand-armed Avalokitesvara
천수관음도: Thousand-armed Avalokitesvara Painting
천연: Natural
천연물: Natural Products
천주교: Catholic
천지명양수륙재의찬요: Water and Land Ritual Manual
철도: Railway
철새: Migratory Bird
철제: Iron
철조: Iron
철쭉: Royal Azalea
철쭉제: Royal Azalea Festival
철화: Underglaze Iron
청년: Youth
청동: Bronze
청동금고: Bronze Gong
청동기: Bronze Age
청동반자: Bronze Gong
청동북: Bronze Gong
청사초롱: Lantern
청소년: Youth
청자: Celadon
청춘: Youth
청화: Underglaze Blue
체육: Sports
초고본: Draft
초등학교: Elementary School
초본: Draft
초조본: First Tripitaka Edition
촛대: Candlestick
최씨: Choe Clan
추기경: Cardinal
축구: Football
축산물: Meat
축음기: Gramophone
축전: Festival
축제: Festival
출토: Excavated
출판: Publishing
춤: Dance
충무공: Chungmugong
충신: Loyal Subject
충청남도: Chungcheongnam-do
충청북도: Chungcheongbuk-do
치문경훈: Admonitions for Monks
치성광: Tejaprabha
치유: Healing
치유의: Healing
친수: Waterfront
친필: Handwritten
친환경: Eco-friendly
칠성탱: Seven Stars Painting
칠성탱화: Seven Stars Painting
칠층: Seven-story
침례: Baptist
큰잔치: Festival
타자기: Typewriter
타종식: Bell-ringing Ceremony
탄광: Coal Mine
태권도: Taekwondo
통일: Unification
통일신라: Unified Silla
특구: Special Zone
특별시: ''
특별전: Special Exhibition
특화: Specialty
판소리: Pansori
팔각: Octagonal
팔공산: Palgongsan
팔상도: Eight Scenes of the Buddha's Life
편백: Cypress
평화: Peace
포도: Grape
포장마차: Food Stall
필: ''
필사: Handwritten
필사본: Manuscript
하구둑: Estuary Barrage
하굿둑: Estuary Barrage
하늘: Sky
하대석: Base Stone
하씨: Ha Clan
학교: School
학도병: Student Soldiers
학도의용군: Student Volunteers
학도의용대: Student Volunteers
학생: Student
학습: Learning
한강: Hangang River
한국: Korea
한글: Hangeul
한라산: Hallasan
한마당: Festival
한마음: Hanmaeum
한반도: Korean Peninsula
한방: Herbal Medicine
한복: Hanbok
한식: Korean Food
한씨: Han Clan
한여름밤: Midsummer Night
한우: Korean Beef
한우산: Hanusan
한의약: Korean Medicine
한지: Hanji
한탄강: Hantangang River
할머니: Grandmother
함풍: Xianfeng
항공: Aviation
항공기: Aircraft
항일: Anti-Japanese
해넘이: Sunset
해녀: Haenyeo
해돋이: Sunrise
해맞이: Sunrise
해바라기: Sunflower
해병대: Marine Corps
해상: Marine
해양: Marine
해전: Naval Battle
행복: Happy
행사: Event
향토: Local
허씨: Heo Clan
헌법재판소: Constitutional Court
현대미술관: Museum of Contemporary Art
현왕탱: Underworld King Painting
협동조합: Cooperative
형제: Brothers
호국: Patriots'
홍삼: Red Ginseng
홍씨: Hong Clan
홍패: Examination Certificate
화엄경: Avatamsaka Sutra
화폐: Money
환경: Environment
황씨: Hwang Clan
황토: Red Clay
회관: Hall
효자: Filial Son
효자동: Hyoja-dong
효자리: Hyoja-ri
후불벽화: Altar Mural
후불탱화: Altar Painting
휴게소: Rest Stop
휴양: Recreation
흉배: Rank Badge
