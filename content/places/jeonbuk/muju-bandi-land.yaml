id: tour-129561
region: jeonbuk
lat: 36.012245
lng: 127.761484
address: 전북특별자치도 무주군 설천면 무설로 1324
importance: 2
category: nature
placeType: theme-park
isTop100: true
petPolicy: allowed
closedWeekdays: [monday]
texts:
  ko:
    name: 무주 반디랜드
    description: 반디는 반딧불이를 가리키는 우리말입니다. 깨끗한 물과 어두운 밤이 있어야 사는 곤충이어서, 무주는 그 서식지를 천연기념물로 보호하며 고장의 상징으로 삼았습니다. 이 공원의 곤충박물관에서는 반딧불이와 함께 세계 각지의 나비와 딱정벌레 표본을 볼 수 있고, 온실과 수족관도 이어집니다. 반딧불이에게 좋은 어둠은 별을 보기에도 좋습니다. 13미터 돔을 갖춘 천문과학관에서 낮에는 태양을, 밤에는 별을 관측하며, 통나무집이나 야영장에서 묵을 수도 있습니다.
  en:
    name: Muju Bandi Land
    description: "Bandi means firefly, an insect that needs clean water and dark nights. Muju has made it the county emblem, and its local habitat is protected as a natural monument. In this family park, an insect museum shows fireflies alongside butterflies and beetles from around the world, with a greenhouse and aquarium attached. Darkness that suits fireflies also suits stargazers: beneath the observatory's thirteen-metre dome, sessions view the sun by day and stars by night. Log cabins and a campsite let you stay over."
  ja:
    name: 茂朱パンディランド
    description: パンディとはホタルのことです。きれいな水と暗い夜がなければ生きられない虫で、茂朱はこれを郡の象徴とし、生息地は天然記念物として守られています。家族向けのこの公園の昆虫博物館では、ホタルとともに世界各地のチョウや甲虫を見ることができ、温室と水族館も併設されています。ホタルが好む暗さは、星を見るのにも最適です。13メートルのドームを持つ天文科学館では昼は太陽、夜は星を観測でき、ログハウスやキャンプ場に泊まることもできます。
  zh-Hans:
    name: 茂朱萤火虫乐园
    description: 萤火虫离不开洁净的水和漆黑的夜。茂朱把它作为本地的象征，当地的栖息地也被列为天然纪念物加以保护。在这座适合全家游玩的园区里，昆虫博物馆展出萤火虫以及世界各地的蝴蝶和甲虫，还附设温室和水族馆。适合萤火虫的黑夜同样适合观星：天文科学馆有一座十三米的圆顶，白天可以观测太阳，夜晚可以观测星空。园内还有木屋和露营地可供过夜。
  es:
    name: Muju Bandi Land
    description: 'Bandi significa luciérnaga, un insecto que necesita agua limpia y noches oscuras. Muju la ha convertido en su emblema, y su hábitat local está protegido como monumento natural. En este parque familiar, un museo de insectos muestra luciérnagas junto a mariposas y escarabajos de todo el mundo, con invernadero y acuario anexos. La oscuridad que les conviene también sirve para mirar el cielo: bajo la cúpula de trece metros del observatorio se ve el sol de día y las estrellas de noche. Hay cabañas y zona de acampada para pernoctar.'
  pt:
    name: Muju Bandi Land
    description: 'Bandi significa vaga-lume, inseto que precisa de água limpa e noites escuras. Muju fez dele seu emblema, e o hábitat local é protegido como monumento natural. Neste parque para famílias, um museu de insetos exibe vaga-lumes ao lado de borboletas e besouros do mundo todo, com estufa e aquário anexos. A escuridão que agrada a eles também serve para olhar o céu: sob a cúpula de treze metros do observatório, vê-se o sol de dia e as estrelas à noite. Há cabanas e área de camping para pernoitar.'
  vi:
    name: Công viên đom đóm Muju Bandi Land
    description: 'Bandi nghĩa là đom đóm, loài côn trùng cần nước sạch và đêm tối. Muju chọn nó làm biểu tượng của huyện, và nơi sống của nó ở đây được bảo vệ như di tích thiên nhiên. Trong công viên dành cho gia đình này, bảo tàng côn trùng trưng bày đom đóm cùng bướm và bọ cánh cứng khắp thế giới, kèm nhà kính và khu thủy sinh. Bóng tối hợp với đom đóm cũng hợp để ngắm sao: dưới mái vòm mười ba mét của đài thiên văn, bạn quan sát mặt trời ban ngày và sao ban đêm. Có nhà gỗ và bãi cắm trại để nghỉ lại.'
  th:
    name: มูจูบันดีแลนด์
    description: บันดีแปลว่าหิ่งห้อย แมลงที่ต้องอาศัยน้ำสะอาดและคืนอันมืดสนิท มูจูใช้หิ่งห้อยเป็นสัญลักษณ์ และถิ่นอาศัยของมันได้รับการคุ้มครองเป็นอนุสรณ์ทางธรรมชาติ ในสวนสำหรับครอบครัวแห่งนี้ พิพิธภัณฑ์แมลงจัดแสดงหิ่งห้อยพร้อมผีเสื้อและด้วงจากทั่วโลก มีเรือนกระจกและส่วนสัตว์น้ำด้วย ความมืดที่หิ่งห้อยชอบก็เหมาะกับการดูดาวเช่นกัน ใต้โดมสิบสามเมตรของหอดูดาวมีรอบดูดวงอาทิตย์ตอนกลางวันและดูดาวตอนกลางคืน หากจะค้างคืนก็มีบ้านซุงและลานกางเต็นท์
  id:
    name: Muju Bandi Land
    description: 'Bandi berarti kunang-kunang, serangga yang memerlukan air bersih dan malam gelap. Muju menjadikannya lambang daerah, dan habitatnya di sini dilindungi sebagai monumen alam. Di taman keluarga ini, museum serangga memamerkan kunang-kunang bersama kupu-kupu dan kumbang dari seluruh dunia, lengkap dengan rumah kaca dan akuarium. Kegelapan yang disukai kunang-kunang juga cocok untuk mengamati langit: di bawah kubah observatorium tiga belas meter, matahari diamati pada siang hari dan bintang pada malam hari. Tersedia pondok kayu dan perkemahan untuk menginap.'
