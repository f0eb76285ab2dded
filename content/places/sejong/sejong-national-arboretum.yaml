id: tour-2675068
region: sejong
lat: 36.498611
lng: 127.285692
address: 세종특별자치시 수목원로 136
importance: 3
category: nature
placeType: garden
isTop100: true
closedWeekdays: [monday]
texts:
  ko:
    name: 국립세종수목원
    description: 깊은 산속이 아니라 정부청사 곁에 자리한, 우리나라 첫 도심형 국립수목원입니다. 2020년에 문을 열어 바깥의 나무들은 젊은 도시와 함께 자라는 중입니다. 붓꽃의 꽃잎 세 장을 본뜬 유리 온실에서는 한겨울에도 지중해의 올리브나무와 열대의 야자나무 사이를 걸을 수 있습니다. 밖으로 나오면 창덕궁 후원을 본떠 연못과 정자를 놓은 전통 정원과 분재원이 이어집니다. 길이 평탄해 유모차나 휠체어로 둘러보기에도 좋습니다.
  en:
    name: Sejong National Arboretum
    description: Korea's first national arboretum in a city centre lies beside government ministries rather than deep in the hills. It opened in 2020, so the trees outside are growing up with the young city. The glasshouse, shaped like three iris petals, lets you walk from Mediterranean olives to tropical palms even in midwinter. Outdoors, seek out the bonsai collection and the traditional garden, whose pond and pavilions are modelled on those of Changdeokgung Palace. Level paths make the grounds easy for strollers and wheelchairs.
  ja:
    name: 国立世宗樹木園
    description: 山奥ではなく政府庁舎のそばにある、韓国初の都市型の国立樹木園です。2020年の開園で、屋外の木々は若い街とともに育っているところです。アヤメの三枚の花びらをかたどったガラスの温室では、真冬でも地中海のオリーブや熱帯のヤシの間を歩けます。外には、昌徳宮の後苑にならって池とあずまやを配した伝統庭園や盆栽園が続きます。道が平らなので、ベビーカーや車いすでも楽に回れます。
  zh-Hans:
    name: 国立世宗树木园
    description: 韩国第一座城市型国立树木园不在深山，而在政府办公区旁。它于2020年开放，户外的树木正和这座年轻的城市一起成长。玻璃温室形似鸢尾花的三片花瓣，即使在隆冬，也能从地中海的橄榄树一路走到热带的棕榈树下。室外有盆景园，还有仿照昌德宫后苑布置池塘与亭阁的传统庭园。园路平坦，推婴儿车或坐轮椅游览都很方便。
  es:
    name: Arboreto Nacional de Sejong
    description: El primer arboreto nacional urbano de Corea no está en plena montaña, sino junto a los ministerios. Abrió en 2020, de modo que sus árboles crecen a la par que la joven ciudad. El invernadero, con forma de tres pétalos de lirio, permite pasar de los olivos mediterráneos a las palmeras tropicales incluso en invierno. Fuera, busque la colección de bonsáis y el jardín tradicional, cuyo estanque y pabellones imitan los del palacio Changdeokgung. Los caminos llanos facilitan la visita con cochecito o silla de ruedas.
  pt:
    name: Arboreto Nacional de Sejong
    description: O primeiro arboreto nacional urbano da Coreia não fica no meio das montanhas, e sim ao lado dos ministérios. Abriu em 2020, de modo que suas árvores crescem junto com a jovem cidade. A estufa, em forma de três pétalas de íris, permite ir das oliveiras mediterrâneas às palmeiras tropicais mesmo no inverno. Do lado de fora, procure a coleção de bonsais e o jardim tradicional, cujo lago e pavilhões imitam os do palácio Changdeokgung. Os caminhos planos facilitam a visita com carrinho de bebê ou cadeira de rodas.
  vi:
    name: Vườn thực vật quốc gia Sejong
    description: Vườn thực vật quốc gia giữa đô thị đầu tiên của Hàn Quốc nằm cạnh trụ sở các bộ thay vì sâu trong núi. Vườn mở cửa năm 2020, nên cây ngoài trời đang lớn lên cùng thành phố trẻ. Nhà kính hình ba cánh hoa diên vĩ đưa bạn từ hàng ô liu Địa Trung Hải đến rặng cọ nhiệt đới ngay giữa mùa đông. Bên ngoài có khu bonsai và vườn truyền thống, với ao và đình phỏng theo cung Changdeokgung. Lối đi bằng phẳng, thuận tiện cho cả xe nôi lẫn xe lăn.
  th:
    name: สวนรุกขชาติแห่งชาติเซจง
    description: สวนรุกขชาติแห่งชาติใจกลางเมืองแห่งแรกของเกาหลีตั้งอยู่ข้างศูนย์ราชการแทนที่จะอยู่กลางป่าเขา สวนเปิดเมื่อ ค.ศ. 2020 ต้นไม้กลางแจ้งจึงกำลังเติบโตไปพร้อมกับเมืองใหม่ เรือนกระจกรูปกลีบดอกไอริสสามกลีบพาคุณเดินจากต้นมะกอกเมดิเตอร์เรเนียนไปถึงปาล์มเขตร้อนได้แม้กลางฤดูหนาว ด้านนอกมีสวนบอนไซและสวนแบบดั้งเดิมซึ่งจำลองสระและศาลามาจากพระราชวังชังด็อกกุง ทางเดินราบเรียบ สะดวกทั้งรถเข็นเด็กและวีลแชร์
  id:
    name: Arboretum Nasional Sejong
    description: Arboretum nasional perkotaan pertama di Korea terletak di samping kantor kementerian, bukan jauh di pegunungan. Dibuka pada 2020, pepohonannya tumbuh bersama kota yang masih muda ini. Rumah kaca berbentuk tiga kelopak iris membawa Anda dari zaitun Mediterania ke palem tropis, bahkan pada puncak musim dingin. Di luar, carilah koleksi bonsai dan taman tradisional, yang kolam serta paviliunnya meniru Istana Changdeokgung. Jalurnya datar sehingga mudah dilalui kereta bayi dan kursi roda.
