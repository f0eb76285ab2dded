# Korean words that occur inside names, with their English form. An empty value drops an honorific.
가을: Autumn
가족: Family
갈대: Reed
감귤: Tangerine
강씨: Kang Clan
강원특별자치도: Gangwon
거북선: Turtle Ship
건강: Health
건축: Architecture
건칠: Dry-lacquered
걷기: Walking
겨울: Winter
경상남도: Gyeongsangnam-do
경상북도: Gyeongsangbuk-do
고구려: Goguryeo
고등학교: High School
고래: Whale
고려: Goryeo
고씨: Go Clan
곤충: Insect
공간: Space
공룡: Dinosaur
공설: Public
공신: Meritorious Subject
공연: Performance
공예: Craft
공장: Factory
공항: Airport
과학: Science
관광: Tourist
관광단지: Tourist Complex
관광지: Tourist Area
관련: Related
관세음보살: Avalokitesvara
관음보살: Avalokitesvara
광역시: ''
교육: Education
교육청: Office of Education
교통: Transport
구: Former
구립: District
구민: Residents'
구석기: Paleolithic
구층: Nine-story
국가: National
국가유산: Heritage
국립: National
국민관광지: Public Recreation Area
국악: Gugak
국제: International
국화: Chrysanthemum
군립: County
군민: Residents'
권: Volume
권씨: Gwon Clan
근대: Modern
근현대: Modern
금동: Gilt-bronze
금제: Gold
기념: Memorial
기독교: Christian
기상: Weather
기술: Technology
기차: Train
기후변화: Climate Change
김씨: Kim Clan
김치: Kimchi
꽃: Flower
나라: Land
나비: Butterfly
낙동강: Nakdonggang River
낙조: Sunset
남씨: Nam Clan
노씨: Noh Clan
노을: Sunset
녹색: Green
녹차: Green Tea
농경: Agriculture
농민: Farmers'
농산물: Produce
농업: Agriculture
농촌: Farming
눈꽃: Snow
다층: Multi-story
단지: Complex
단풍: Autumn Foliage
달빛: Moonlight
대가야: Daegaya
대왕: King
대좌: Pedestal
대축제: Festival
대통령: President
대학교: University
대한민국: Korea
대한불교조계종: Jogye Order
대회: Contest
도립: Provincial
도서관: Library
도시: City
도예: Ceramics
도자: Ceramics
도자기: Ceramics
독립: Independence
독립운동: Independence Movement
독서: Reading
동물: Animal
동백: Camellia
동학농민혁명: Donghak Peasant Revolution
들꽃: Wildflower
딸기: Strawberry
류씨: Ryu Clan
마애: Rock-carved
막걸리: Makgeolli
만세운동: Independence Rally
만화: Comics
매화: Plum Blossom
맥주: Beer
먹거리: Food
먹자: Food
명상: Meditation
목사: Pastor
목재: Wood
목조: Wooden
몽돌: Pebble
무궁화: Mugunghwa
무지개: Rainbow
무형: Intangible
문수보살: Manjusri
문씨: Mun Clan
문중: Clan
문학: Literature
문화: Culture
문화원: Cultural Center
문화유산: Heritage
문화재: Heritage
문화제: Festival
물: Water
미술: Art
민물고기: Freshwater Fish
민속: Folk
민씨: Min Clan
민주: Democracy
및: and
바다: Sea
박람회: Expo
박사: ''
박씨: Park Clan
반딧불이: Firefly
반려견: Dog
반려동물: Pet
발효: Fermentation
밤: Night
방송국: Broadcasting Station
배씨: Bae Clan
백두대간: Baekdudaegan
백악기: Cretaceous
백자: White Porcelain
백제: Baekje
벚꽃: Cherry Blossom
벽화: Mural
변씨: Byeon Clan
별빛: Starlight
병원: Hospital
보살: Bodhisattva
복합: Multi-use
봄: Spring
봄꽃: Spring Flower
부부: Couple
분청사기: Buncheong Ware
불교: Buddhist
불꽃: Fireworks
불보살: Buddha and Bodhisattva
비로자나: Vairocana
빛: Light
사과: Apple
사랑채: Sarangchae
사진: Photo
산나물: Wild Greens
산림: Forest
산수유: Sansuyu
산업: Industry
산촌: Mountain
삼국유사: Samguk Yusa
삼불: Triad
삼존: Triad
삼층: Three-story
상감: Inlaid
상설: Permanent
새벽: Dawn
생명: Life
생태: Ecological
생활: Living
서씨: Seo Clan
서점: Bookshop
석가: Sakyamuni
석가모니: Sakyamuni
석물: Stonework
석조: Stone
석탄: Coal
선교사: Missionary
선비: Seonbi
선사: Prehistoric
선생: ''
설악산: Seoraksan
섬진강: Seomjingang River
성공회: Anglican
성보: Buddhist Treasure
세계: World
세종대왕: King Sejong
소금: Salt
소금강: Sogeumgang
소금산: Sogeumsan
소장: Collection
소조: Clay
손씨: Son Clan
송씨: Song Clan
수국: Hydrangea
수녀원: Convent
수변: Waterside
수산물: Seafood
수영장: Swimming Pool
수학: Mathematics
순교자: Martyrs
술: Liquor
숲속: Forest
시립: Municipal
시민: Citizens'
시왕상: Ten Kings
시인: Poet
식물: Plant
신라: Silla
신생대: Cenozoic
신석기: Neolithic
신씨: Sin Clan
심씨: Sim Clan
십육나한: Sixteen Arhats
십층: Ten-story
아리랑: Arirang
아미타: Amitabha
아미타불: Amitabha
안씨: An Clan
안전: Safety
애견: Dog
야간: Night
야생화: Wildflower
야외: Outdoor
야행: Night Tour
약사여래: Medicine Buddha
약초: Medicinal Herb
양각: Relief
양떼: Sheep
양씨: Yang Clan
어린이: Children's
어촌: Fishing
어필: Royal Calligraphy
억새: Silver Grass
여관: Inn
여래: Buddha
여름: Summer
여성: Women's
여자대학교: Women's University
여행: Trip
역사: History
연구소: Institute
연구원: Institute
연극제: Theater Festival
연꽃: Lotus
열녀: Faithful Wife
열사: Patriot
영상: Media
영연방: Commonwealth
영화: Film
영화제: Film Festival
예술: Arts
예술제: Arts Festival
옛: Former
오씨: Oh Clan
오층: Five-story
옹기: Onggi
우주: Space
운동: Movement
운동장: Stadium
원도심: Old Town
유공자: Patriots
유교: Confucian
유산: Heritage
유씨: Yu Clan
유아: Children's
유채: Canola Flower
유채꽃: Canola Flower
윤씨: Yun Clan
은행: Bank
음각: Incised
음식: Food
음악: Music
음악제: Music Festival
음악회: Concert
의병: Righteous Army
의병장: Righteous Army Leader
의사: Patriot
의용소방대: Volunteer Fire Brigade
의집: House
이순신: Yi Sun-sin
이씨: Yi Clan
이야기: Story
인공: Artificial
인삼: Ginseng
인형: Doll
일본: Japanese
일본식: Japanese-style
일원: Area
일제: Japanese Colonial
일출: Sunrise
임씨: Im Clan
자동차: Automobile
자수: Embroidery
자연: Nature
자연사: Natural History
자유: Freedom
자전거: Bicycle
작은: Small
잔치: Festival
장군: General
장미: Rose
장씨: Jang Clan
재단: Foundation
전: Presumed
전국: National
전당: Center
전라남도: Jeollanam-do
전라북도: Jeollabuk-do
전북특별자치도: Jeonbuk
전시: Exhibition
전씨: Jeon Clan
전쟁: War
전통: Traditional
전투: Battle
정보화: Information
정씨: Jeong Clan
제전: Festival
제주특별자치도: Jeju
조각: Sculpture
조선: Joseon
조씨: Jo Clan
족욕: Foot Bath
종중: Clan
종합: General
주년: Anniversary
중앙: Jungang
중학교: Middle School
지구: District
지리산: Jirisan
지장보살: Ksitigarbha
지점: Branch
지질: Geology
진달래: Azalea
집: House
차: Tea
참전: War Veterans
창고: Warehouse
창작: Creative
책방: Bookshop
천문: Astronomy
천연: Natural
천주교: Catholic
철도: Railway
철새: Migratory Bird
철조: Iron
철쭉: Royal Azalea
청년: Youth
청동: Bronze
청동기: Bronze Age
청소년: Youth
청자: Celadon
청춘: Youth
청화: Underglaze Blue
체육: Sports
초등학교: Elementary School
최씨: Choe Clan
축구: Football
축전: Festival
축제: Festival
출토: Excavated
출판: Publishing
춤: Dance
충무공: Chungmugong
충신: Loyal Subject
충청남도: Chungcheongnam-do
충청북도: Chungcheongbuk-do
치유: Healing
치유의: Healing
친수: Waterfront
친환경: Eco-friendly
칠층: Seven-story
침례: Baptist
큰잔치: Festival
태권도: Taekwondo
통일: Unification
특별시: ''
특화: Specialty
판소리: Pansori
팔공산: Palgongsan
편백: Cypress
평화: Peace
포도: Grape
하늘: Sky
하씨: Ha Clan
학교: School
학도병: Student Soldiers
학생: Student
학습: Learning
한강: Hangang River
한국: Korea
한글: Hangeul
한라산: Hallasan
한마당: Festival
한반도: Korean Peninsula
한방: Herbal Medicine
한복: Hanbok
한식: Korean Food
한씨: Han Clan
한우: Korean Beef
한지: Hanji
한탄강: Hantangang River
항공: Aviation
항일: Anti-Japanese
해넘이: Sunset
해녀: Haenyeo
해돋이: Sunrise
해맞이: Sunrise
해바라기: Sunflower
해병대: Marine Corps
해상: Marine
해양: Marine
행사: Event
향토: Local
허씨: Heo Clan
현대미술관: Museum of Contemporary Art
형제: Brothers
호국: Patriots'
홍씨: Hong Clan
화폐: Money
환경: Environment
황씨: Hwang Clan
회관: Hall
효자: Filial Son
휴게소: Rest Stop
휴양: Recreation
