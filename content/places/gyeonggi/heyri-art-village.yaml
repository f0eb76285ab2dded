id: tour-128168
region: gyeonggi
lat: 37.788009
lng: 126.699298
address: 경기도 파주시 탄현면 헤이리마을길 70-21
importance: 2
category: culture
placeType: village
isTop100: true
petPolicy: partial
texts:
  ko:
    name: 헤이리 예술마을
    description: 접경 가까운 파주의 골짜기에 화가와 작가, 음악가, 건축가 300여 명이 함께 만든 마을입니다. 이름은 이 고장 농부들이 부르던 노래의 후렴에서 따왔습니다. 주민들은 3층 넘게 짓지 않고 외벽에 페인트를 칠하지 않기로 약속했습니다. 그래서 콘크리트와 나무, 녹슨 철판이 제 빛깔을 드러내고, 길은 땅의 굴곡을 따라 휘어집니다. 많은 건물이 살림집이면서 화랑이나 책방, 작은 박물관을 겸합니다. 정해진 순서는 없으니 마음이 끌리는 문부터 열어 보십시오.
  en:
    name: Heyri Art Village
    description: Some three hundred painters, writers, musicians and architects created this village together, in a valley near the border. Its name comes from the refrain of a local farming song. The members agreed to build no higher than three storeys and to leave their walls unpainted, so concrete, timber and rusted steel show their own colours along lanes that bend with the land. Many buildings are both a home and a gallery, bookshop or small museum. There is no set route; start with whichever door intrigues you.
  ja:
    name: ヘイリ芸術村
    description: 境界線に近い坡州の谷に、画家や作家、音楽家、建築家ら約300人が共同で造った村です。名前は、地元の農作業歌のはやし言葉に由来します。住民は、三階より高く建てないこと、外壁にペンキを塗らないことを取り決めました。そのためコンクリートや木、さびた鉄板が素材の色を見せ、道は地形に沿って曲がります。多くの建物が住まいであると同時に、画廊や書店、小さな博物館を兼ねています。順路はありませんので、気になる扉から開けてみてください。
  zh-Hans:
    name: Heyri艺术村
    description: 约三百位画家、作家、音乐家和建筑师，在靠近边界的坡州山谷里共同建起了这个村子。村名取自当地农谣中的衬词。成员们约定房屋不超过三层，外墙不刷油漆，因此混凝土、木材和锈蚀的钢板都显露本色，道路也随地势弯曲。许多建筑既是住家，又兼作画廊、书店或小型博物馆。这里没有固定路线，哪扇门吸引你，就从哪里开始。
  es:
    name: Aldea de Arte Heyri
    description: 'Unos trescientos pintores, escritores, músicos y arquitectos crearon juntos esta aldea en un valle próximo a la frontera. Su nombre procede del estribillo de un canto campesino local. Acordaron no superar las tres plantas ni pintar las fachadas, así que el hormigón, la madera y el acero oxidado muestran su propio color junto a calles que se curvan con el terreno. Muchos edificios son a la vez vivienda y galería, librería o pequeño museo. No hay ruta fija: empiece por la puerta que más le intrigue.'
  pt:
    name: Vila de Arte Heyri
    description: 'Cerca de trezentos pintores, escritores, músicos e arquitetos criaram juntos esta vila, num vale perto da fronteira. O nome vem do refrão de um canto de lavradores da região. Eles combinaram não passar de três andares nem pintar as fachadas, por isso concreto, madeira e aço enferrujado mostram a própria cor ao longo de ruas que se curvam com o terreno. Muitos prédios são ao mesmo tempo moradia e galeria, livraria ou pequeno museu. Não há roteiro fixo: comece pela porta que mais despertar sua curiosidade.'
  vi:
    name: Làng nghệ thuật Heyri
    description: Khoảng ba trăm họa sĩ, nhà văn, nhạc sĩ và kiến trúc sư đã cùng lập ngôi làng này trong một thung lũng gần giới tuyến. Tên làng lấy từ điệp khúc một bài hát nhà nông địa phương. Họ thỏa thuận không xây quá ba tầng và không sơn tường, nên bê tông, gỗ và thép gỉ đều giữ màu nguyên bản bên những con đường uốn theo địa hình. Nhiều tòa nhà vừa là nơi ở, vừa là phòng tranh, hiệu sách hay bảo tàng nhỏ. Không có lộ trình cố định, hãy bắt đầu từ cánh cửa khiến bạn tò mò.
  th:
    name: หมู่บ้านศิลปะเฮรี
    description: จิตรกร นักเขียน นักดนตรี และสถาปนิกราวสามร้อยคนร่วมกันสร้างหมู่บ้านนี้ในหุบเขาใกล้ชายแดน ชื่อมาจากท่อนสร้อยของเพลงชาวนาในท้องถิ่น สมาชิกตกลงกันว่าจะไม่สร้างสูงเกินสามชั้นและไม่ทาสีผนัง คอนกรีต ไม้ และเหล็กขึ้นสนิมจึงเผยสีแท้อยู่ริมทางที่คดโค้งตามภูมิประเทศ อาคารหลายหลังเป็นทั้งบ้านและหอศิลป์ ร้านหนังสือ หรือพิพิธภัณฑ์เล็ก ๆ ที่นี่ไม่มีเส้นทางตายตัว เริ่มจากประตูบานที่คุณสนใจได้เลย
  id:
    name: Desa Seni Heyri
    description: Sekitar tiga ratus pelukis, penulis, musikus, dan arsitek bersama-sama mendirikan desa ini di lembah dekat perbatasan. Namanya diambil dari refrein lagu tani setempat. Para anggota sepakat tidak membangun lebih dari tiga lantai dan tidak mengecat dinding, sehingga beton, kayu, dan baja berkarat tampil dengan warna aslinya di sepanjang jalan yang mengikuti kontur tanah. Banyak bangunan merupakan rumah sekaligus galeri, toko buku, atau museum kecil. Tidak ada rute baku; mulailah dari pintu mana pun yang membuat Anda penasaran.
