id: tour-126730
region: jeonnam
lat: 34.885802
lng: 127.509283
address: 전남 순천시 순천만길 513-25
importance: 3
category: nature
placeType: wetland
designation: scenic-site
worldHeritageId: 1591
isTop100: true
petPolicy: partial
texts:
  ko:
    name: 순천만습지
    description: 두 물줄기가 바다와 만나는 곳에 5제곱킬로미터가 넘는 갈대밭이 펼쳐지고, 그 너머로 세계유산 한국의 갯벌에 속한 너른 펄이 이어집니다. 나무 탐방로에서 발아래를 보면 게와 짱뚱어가 진흙 위를 오갑니다. 갈대는 여름에 푸르다가 가을이면 금빛으로 바뀌고, 겨울에는 흑두루미 수천 마리가 가까운 논을 찾아옵니다. 길 끝의 용산전망대에 오르면 둥근 갈대 군락 사이로 굽이치는 물길이 보이며, 썰물과 해넘이가 겹칠 때 가장 또렷합니다.
  en:
    name: Suncheon Bay Wetland
    description: Where two streams meet the sea, more than five square kilometres of reeds give way to mudflats that belong to Getbol, Korea's World Heritage tidal flats. Look down from the boardwalk for crabs and mudskippers. The reeds turn from summer green to autumn gold, and in winter thousands of hooded cranes feed in nearby rice fields. At the far end, a climb to Yongsan Observatory reveals a channel winding between circular reed beds, clearest when low tide coincides with sunset.
  ja:
    name: 順天湾湿地
    description: 二つの川が海に注ぐ場所に5平方キロメートルを超えるヨシ原が広がり、その先は世界遺産「韓国の干潟」の一部へと続きます。木道から足元をのぞくと、カニやムツゴロウが泥の上を行き交っています。ヨシは夏の緑から秋の金色に変わり、冬には数千羽のナベヅルが近くの田んぼで餌をついばみます。道の奥の龍山展望台に上れば、丸いヨシの群落の間を蛇行する水路が見えます。引き潮と夕日が重なるときが最も鮮やかです。
  zh-Hans:
    name: 顺天湾湿地
    description: 两条河流入海之处，铺展着五平方公里多的芦苇荡，再往外便是世界遗产“韩国滩涂”的一部分。走在木栈道上低头看，螃蟹和弹涂鱼正在泥滩上来来往往。芦苇夏季碧绿，入秋转为金黄，到了冬天，数千只白头鹤会在附近的稻田里觅食。登上步道尽头的龙山观景台，可以望见水道在一片片圆形苇丛间蜿蜒，退潮恰逢日落时最为分明。
  es:
    name: Humedal de la Bahía de Suncheon
    description: Donde dos ríos llegan al mar, más de cinco kilómetros cuadrados de carrizos dan paso a los lodazales de Getbol, las llanuras mareales coreanas declaradas Patrimonio Mundial. Desde la pasarela, busque cangrejos y saltarines del fango. Los carrizos pasan del verde estival al dorado otoñal, y en invierno miles de grullas monje comen en los arrozales vecinos. Al final del camino, el mirador de Yongsan descubre un canal que serpentea entre carrizales circulares, más nítido cuando la bajamar coincide con el ocaso.
  pt:
    name: Área Úmida da Baía de Suncheon
    description: Onde dois rios chegam ao mar, mais de cinco quilômetros quadrados de juncos dão lugar aos lodaçais de Getbol, as planícies de maré coreanas declaradas Patrimônio Mundial. Da passarela, procure caranguejos e saltadores-do-lodo. Os juncos passam do verde do verão ao dourado do outono, e no inverno milhares de grous-de-capuz se alimentam nos arrozais vizinhos. No fim do caminho, o mirante de Yongsan revela um canal que serpenteia entre juncais circulares, mais nítido quando a maré baixa coincide com o pôr do sol.
  vi:
    name: Vùng đất ngập nước vịnh Suncheon
    description: Nơi hai dòng sông đổ ra biển, hơn năm kilômét vuông lau sậy nối liền với bãi bùn thuộc Getbol, hệ bãi triều Hàn Quốc được công nhận là Di sản Thế giới. Từ cầu gỗ, bạn hãy nhìn xuống tìm cua và cá thòi lòi. Lau sậy xanh vào hè, ngả vàng vào thu, còn mùa đông có hàng nghìn con sếu đầu trắng kiếm ăn trên ruộng lúa gần đó. Cuối đường, đài quan sát Yongsan mở ra cảnh con lạch uốn lượn giữa những bãi sậy tròn, rõ nhất khi triều rút đúng lúc hoàng hôn.
  th:
    name: พื้นที่ชุ่มน้ำอ่าวซุนชอน
    description: ตรงที่ลำน้ำสองสายไหลลงทะเล ทุ่งอ้อกว่าห้าตารางกิโลเมตรทอดต่อไปถึงหาดเลนซึ่งเป็นส่วนหนึ่งของแคตบอล ที่ราบน้ำขึ้นถึงมรดกโลกของเกาหลี จากทางเดินไม้ลองก้มมองหาปูและปลาตีน ต้นอ้อเขียวในฤดูร้อนและเป็นสีทองในฤดูใบไม้ร่วง พอถึงฤดูหนาวนกกระเรียนหมวกขาวหลายพันตัวจะมาหากินในนาใกล้เคียง สุดทางมีจุดชมวิวยงซานซึ่งมองเห็นร่องน้ำคดเคี้ยวระหว่างดงอ้อทรงกลม และเห็นชัดที่สุดเมื่อน้ำลงพร้อมกับพระอาทิตย์ตก
  id:
    name: Lahan Basah Teluk Suncheon
    description: Di tempat dua sungai bertemu laut, hamparan gelagah seluas lebih dari lima kilometer persegi bersambung dengan dataran lumpur Getbol, kawasan pasang surut Korea yang menjadi Warisan Dunia. Dari titian kayu, carilah kepiting dan ikan gelodok. Gelagah yang hijau pada musim panas berubah keemasan pada musim gugur, dan pada musim dingin ribuan jenjang bertudung mencari makan di sawah sekitar. Di ujung jalur, gardu pandang Yongsan memperlihatkan alur air yang berkelok di antara rumpun bundar, paling jelas saat surut bertepatan dengan senja.
