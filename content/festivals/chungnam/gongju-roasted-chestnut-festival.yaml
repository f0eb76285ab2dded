id: tour-2531702
region: chungnam
lat: 36.470246
lng: 127.127539
address: 충청남도 공주시 금벽로 368
importance: 2
startDate: '2027-01-20'
endDate: '2027-01-24'
texts:
  ko:
    name: 겨울공주 군밤축제
    description: 밤의 고장 공주에서는 한겨울 금강 변에 군밤 냄새가 퍼집니다. 사람들은 지름 2미터의 화로에 둘러서서 긴 뜰망에 담은 알밤을 껍질이 벌어질 때까지 직접 굽습니다. 고장에서 난 고기와 농산물을 구워 먹는 자리도 있고, 아이들은 눈썰매를 탈 수 있습니다. 강 건너로는 공산성 성벽이 보입니다.
  en:
    name: Gongju Winter Roasted Chestnut Festival
    description: Gongju is chestnut country, and in midwinter the smell of roasting drifts along the Geumgang River. Visitors gather around fire pits two meters wide, shaking long-handled wire baskets until the shells split. There are also grills for local meat and produce, and sleds for children. Across the water you can see the walls of Gongsanseong Fortress.
  ja:
    name: 冬の公州焼き栗祭り
    description: 栗の産地、公州では、真冬の錦江のほとりに焼き栗の香りが漂います。直径2メートルの炉を囲み、柄の長い網に入れた栗を皮がはじけるまで自分で焼きます。地元の肉や農産物を焼いて食べるコーナーもあり、子どもは雪ぞりで遊べます。川の向こうには公山城の城壁が見えます。
  zh-Hans:
    name: 公州冬季烤栗节
    description: 公州盛产栗子，隆冬时节，锦江边会飘起烤栗子的香气。人们围着直径两米的火炉，摇动长柄网篮，亲手把栗子烤到裂壳。会场还有烧烤区，可以烤当地的肉类和农产品，孩子们则能玩雪橇。隔江望去，便是公山城的城墙。
  es:
    name: Festival de la Castaña Asada de Gongju
    description: Gongju es tierra de castañas, y en pleno invierno su aroma tostado recorre la orilla del río Geumgang. La gente rodea braseros de dos metros de diámetro y agita cestas de mango largo hasta que se abren las cáscaras. También hay parrillas para carne y productos locales, y trineos para los niños. Al otro lado del agua se ven las murallas de Gongsanseong.
  pt:
    name: Festival da Castanha Assada de Gongju
    description: Gongju é terra de castanhas, e no auge do inverno o cheiro delas assando toma a margem do rio Geumgang. As pessoas cercam braseiros de dois metros de diâmetro e sacodem cestos de cabo longo até as cascas se abrirem. Há também grelhas para carnes e produtos locais, e trenós para as crianças. Do outro lado da água, veem-se as muralhas de Gongsanseong.
  vi:
    name: Lễ hội hạt dẻ nướng Gongju
    description: Gongju là xứ hạt dẻ, và giữa mùa đông mùi hạt nướng lan khắp bờ sông Geumgang. Mọi người quây quanh những lò lửa rộng hai mét, lắc vợt lưới cán dài cho đến khi vỏ hạt nứt ra. Lễ hội còn có khu nướng thịt và nông sản địa phương, cùng xe trượt tuyết cho trẻ em. Bên kia sông là tường thành Gongsanseong.
  th:
    name: เทศกาลเกาลัดเผาคงจู
    description: คงจูเป็นถิ่นเกาลัด และกลางฤดูหนาวกลิ่นเกาลัดเผาจะอบอวลไปทั่วริมแม่น้ำคึมกัง ผู้คนยืนล้อมเตาไฟกว้างสองเมตร เขย่าตะแกรงด้ามยาวจนเปลือกเกาลัดปริออก ในงานยังมีเตาสำหรับย่างเนื้อและผลผลิตท้องถิ่น พร้อมเลื่อนหิมะสำหรับเด็ก มองข้ามแม่น้ำไปจะเห็นกำแพงป้อมคงซันซอง
  id:
    name: Festival Kastanya Panggang Gongju
    description: Gongju adalah daerah penghasil kastanya, dan pada puncak musim dingin aroma panggangannya menyebar di tepi Sungai Geumgang. Pengunjung mengelilingi tungku selebar dua meter sambil menggoyang keranjang kawat bergagang panjang sampai kulitnya merekah. Ada pula panggangan untuk daging dan hasil tani setempat, serta kereta luncur bagi anak-anak. Di seberang sungai tampak tembok Benteng Gongsanseong.
