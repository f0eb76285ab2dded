# Korean words that occur inside names, with their English form. An empty value drops an honorific.
가을: Autumn
가족: Family
갈대: Reed
감귤: Tangerine
강씨: Kang Clan
건칠: Dry-lacquered
겨울: Winter
고구려: Goguryeo
고등학교: High School
고래: Whale
고려: Goryeo
곤충: Insect
공간: Space
공룡: Dinosaur
공설: Public
공연: Performance
공예: Craft
공장: Factory
과학: Science
관광: Tourist
관광단지: Tourist Complex
관광지: Tourist Area
관련: Related
관세음보살: Avalokitesvara
관음보살: Avalokitesvara
교육: Education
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
기차: Train
김씨: Kim Clan
김치: Kimchi
꽃: Flower
나라: Land
나비: Butterfly
낙동강: Nakdonggang River
낙조: Sunset
노을: Sunset
녹차: Green Tea
농경: Agriculture
농업: Agriculture
농촌: Farming
눈꽃: Snow
다층: Multi-story
단지: Complex
단풍: Autumn Foliage
달빛: Moonlight
대가야: Daegaya
대왕: the Great King
대축제: Festival
대통령: President
대학교: University
대한민국: Korea
대회: Contest
도립: Provincial
도서관: Library
도시: City
도예: Ceramics
도자: Ceramics
도자기: Ceramics
독립: Independence
독립운동: Independence Movement
동물: Animal
동백: Camellia
동학농민혁명: Donghak Peasant Revolution
딸기: Strawberry
류씨: Ryu Clan
마애: Rock-carved
만세운동: Independence Rally
만화: Comics
매화: Plum Blossom
먹거리: Food
목재: Wood
목조: Wooden
무궁화: Mugunghwa
문중: Clan
문학: Literature
문화: Culture
문화원: Cultural Center
문화유산: Heritage
문화재: Heritage
문화제: Festival
미술: Art
민속: Folk
민주: Democracy
및: and
바다: Sea
박람회: Expo
박씨: Park Clan
반딧불이: Firefly
반려견: Dog
반려동물: Pet
발자국: Footprint
밤: Night
백두대간: Baekdudaegan
백자: White Porcelain
백제: Baekje
벚꽃: Cherry Blossom
벽화: Mural
별빛: Starlight
병원: Hospital
보살: Bodhisattva
복합: Multi-use
봄: Spring
봄꽃: Spring Flower
분청사기: Buncheong Ware
불교: Buddhist
불꽃: Fireworks
비로자나: Vairocana
빛: Light
사과: Apple
사진: Photo
산림: Forest
산수유: Sansuyu
산업: Industry
산촌: Mountain
삼불: Triad
삼존: Triad
삼층: Three-story
상감: Inlaid
상설: Permanent
생태: Ecological
생활: Living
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
소장: Collection
소조: Clay
송씨: Song Clan
수국: Hydrangea
수변: Waterside
수산: Seafood
수산물: Seafood
시립: Municipal
시민: Citizens'
식물: Plant
신라: Silla
신씨: Sin Clan
십층: Ten-story
아리랑: Arirang
아미타: Amitabha
아미타불: Amitabha
안전: Safety
야간: Night
야생화: Wildflower
야외: Outdoor
야행: Night Tour
약사여래: Medicine Buddha
어린이: Children's
어촌: Fishing
억새: Silver Grass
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
영화: Film
영화제: Film Festival
예술: Arts
예술제: Arts Festival
옛: Former
오층: Five-story
옹기: Onggi
우주: Space
운동: Movement
유교: Confucian
유산: Heritage
유씨: Yu Clan
유채: Canola Flower
유채꽃: Canola Flower
윤씨: Yun Clan
은행: Bank
음식: Food
음악: Music
음악제: Music Festival
음악회: Concert
의병: Righteous Army
의병장: Righteous Army Leader
의사: Patriot
의집: House
이순신: Yi Sun-sin
이씨: Yi Clan
인삼: Ginseng
일본: Japanese
일본식: Japanese-style
일원: Area
일제: Japanese Colonial
일출: Sunrise
자동차: Automobile
자연: Nature
자연사: Natural History
잔치: Festival
장군: General
장미: Rose
장씨: Jang Clan
전: Presumed
전국: National
전당: Center
전시: Exhibition
전쟁: War
전통: Traditional
전투: Battle
정씨: Jeong Clan
제전: Festival
조각: Sculpture
조선: Joseon
조씨: Jo Clan
종중: Clan
종합: General
중앙: Jungang
중학교: Middle School
지구: District
지리산: Jirisan
지장보살: Ksitigarbha
지점: Branch
지질: Geology
진달래: Azalea
집: House
참전: War Veterans
창고: Warehouse
창작: Creative
책방: Bookshop
천문: Astronomy
천주교: Catholic
철도: Railway
철새: Migratory Bird
철조: Iron
철쭉: Royal Azalea
청년: Youth
청동: Bronze
청소년: Youth
청자: Celadon
청춘: Youth
체육: Sports
초등학교: Elementary School
최씨: Choe Clan
축전: Festival
축제: Festival
출토: Excavated
충무공: Chungmugong
충신: Loyal Subject
치유: Healing
치유의: Healing
칠층: Seven-story
통일: Unification
판소리: Pansori
팔공산: Palgongsan
편백: Cypress
평화: Peace
포도: Grape
하늘: Sky
학교: School
한강: Hangang River
한국: Korea
한라산: Hallasan
한마당: Festival
한반도: Korean Peninsula
한방: Herbal Medicine
한복: Hanbok
한우: Korean Beef
한지: Hanji
한탄강: Hantangang River
항공: Aviation
항일: Anti-Japanese
해넘이: Sunset
해돋이: Sunrise
해맞이: Sunrise
해바라기: Sunflower
해상: Marine
해양: Marine
행사: Event
향토: Local
현대미술관: Museum of Contemporary Art
호국: Patriots'
화석: Fossil
환경: Environment
회관: Hall
효자: Filial Son
휴양: Recreation
