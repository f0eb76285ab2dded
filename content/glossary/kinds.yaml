# What to add to a Latin name that does not say what the thing is. None of it changes a place type.
# The nouns match a definition at the start of the description: 책이다, "is a book", gives "Cheonggupunga Book".
# Otherwise `endings` match the last syllable of the name, by place type. `placeTypes` apply when neither matches.
objectNouns:
  가마: Palanquin
  개설서: Book
  거문고: Musical Instrument
  경전: Sutra
  경판: Printing Woodblocks
  교과서: Book
  그릇: Vessel
  그림: Painting
  글씨: Calligraphy
  기록화: Painting
  도장: Seal
  명단: Register
  명부: Register
  목판: Printing Woodblocks
  무기: Weapon
  문건: Document
  문서: Document
  문집: Collected Works
  방명록: Register
  병풍: Folding Screen
  보검: Weapon
  보고서: Document
  불경: Sutra
  불서: Book
  불화: Painting
  사전: Book
  산수화: Painting
  서적: Book
  서첩: Album
  소설: Book
  시문집: Collected Works
  시선집: Poems
  시집: Poems
  시첩: Album
  신문: Newspaper
  악기: Musical Instrument
  악보: Music Score
  역사서: Book
  의식집: Ritual Manual
  의학서: Book
  이론서: Book
  일기: Diary
  입문서: Book
  장부: Register
  주전자: Ewer
  지도: Map
  지리서: Book
  지리지: Book
  지방지: Book
  지침서: Book
  책: Book
  책자: Book
  초상화: Portrait
  판본: Book
  편지: Letter
  필사본: Book
  필적: Calligraphy
  학습서: Book
  항아리: Jar
  향로: Incense Burner
  화첩: Album
  활자본: Book
siteNouns:
  가옥: House
  강당: Lecture Hall
  객사: Guesthouse
  갤러리: Gallery
  거리: Street
  경로당: Senior Center
  계곡: Valley
  고개: Pass
  고택: House
  공방: Workshop
  공연장: Theater
  관아: Government Office
  관아건물: Government Office
  관청: Government Office
  극장: Theater
  기념관: Memorial Hall
  놀이 공간: Playground
  놀이공간: Playground
  놀이공원: Theme Park
  놀이터: Playground
  농원: Farm
  농장: Farm
  누각: Pavilion
  누정: Pavilion
  도서관: Library
  동굴: Cave
  동물원: Zoo
  둘레길: Trail
  리조트: Resort
  마을: Village
  말사: Temple
  매장: Shop
  목욕탕: Bathhouse
  목장: Ranch
  문화 공간: Cultural Space
  문화공간: Cultural Space
  문화시설: Cultural Space
  미술관: Gallery
  박물관: Museum
  별장: House
  복합공간: Cultural Space
  봉우리: Peak
  비석: Stele
  사당: Shrine
  사우: Shrine
  사찰: Temple
  산책길: Trail
  산책로: Trail
  살림집: House
  샘: Spring
  샘물: Spring
  서당: Village School
  서점: Bookshop
  석호: Lake
  섬: Island
  성당: Church
  수목원: Botanical Garden
  숲: Forest
  숲길: Trail
  식물원: Botanical Garden
  암봉: Peak
  암자: Temple
  양조장: Brewery
  어촌: Village
  어항: Port
  연못: Pond
  예배당: Church
  예술 공간: Art Space
  예술공간: Art Space
  오름: Volcanic Cone
  온천: Hot Springs
  온천탕: Hot Springs
  용천수: Spring
  우물: Well
  재사: Ritual House
  재실: Ritual House
  저수지: Reservoir
  저택: House
  전망대: Viewpoint
  전시 공간: Exhibition Space
  전시공간: Exhibition Space
  전시관: Exhibition Space
  전시장: Exhibition Space
  절벽: Cliff
  정원: Garden
  정자: Pavilion
  제각: Ritual House
  제단: Altar
  조형물: Sculpture
  책방: Bookshop
  체험 공간: Experience Center
  체험공간: Experience Center
  체험관: Experience Center
  체험장: Experience Center
  카페: Cafe
  키즈 카페: Kids Cafe
  키즈카페: Kids Cafe
  테마파크: Theme Park
  편집숍: Shop
  포구: Port
  폭포: Waterfall
  한옥: House
  항구: Port
  해변: Beach
  호수: Lake
  활터: Archery Range
endings:
  artifact:
    검: Sword
    경: Sutra
    도: Painting
    록: Records
    론: Treatise
    문: Text
    번: Banner
    시: Poem
    안: Register
    연: Palanquin
    종: Bell
    집: Collected Writings
    첩: Album
    판: Woodblocks
    패: Tablet
  coast:
    만: Bay
    포: Port
  festival:
    제: Festival
  fortress:
    관: Gate
    문: Gate
  historic-site:
    대: Terrace
    못: Pond
    석: Stone
    역: Station
    집: House
    단: Altar
    관: Hall
    교: Bridge
    굴: Cave
    당: Hall
    문: Gate
    사: Shrine
    샘: Spring
    전: Hall
    헌: Hall
  river:
    제: Reservoir
    지: Reservoir
    호: Lake
  sight:
    대: Viewpoint
    만: Bay
    역: Station
    탑: Monument
    각: Pavilion
    골: Valley
    굴: Cave
    도: Island
    령: Pass
    못: Pond
    문: Gate
    보: Weir
    봉: Peak
    산: Mountain
    샘: Spring
    제: Reservoir
    포: Port
    항: Port
  valley:
    천: Stream
placeTypes:
  beach: Beach
  church: Church
  gallery: Gallery
  garden: Garden
  historic-house: Historic House
  hot-spring: Spa
  market: Market
  museum: Museum
  shrine: Shrine
  statue: Statue
  street: Street
  temple: Temple
  theater: Theater
  theme-park: Theme Park
  tomb: Tomb
  valley: Valley
  village: Village
