id: tour-1544730
region: jeju
lat: 33.446621
lng: 126.663993
address: 제주특별자치도 제주시 조천읍 남조로 2023
importance: 2
category: culture
placeType: museum
closedWeekdays: [monday]
texts:
  ko:
    name: 제주돌문화공원
    description: 제주 사람들은 돌로 집을 짓고 밭을 두르고 무덤을 지켰습니다. 2006년 문을 연 이 공원은 그 내력을 용암 위에 자란 숲, 곶자왈 속에 펼쳐 놓았습니다. 전체를 꿰는 이야기는 섬을 만들었다는 거인 여신 설문대할망과 오백 아들의 전설입니다. 지하의 박물관에서 용암이 빚은 기묘한 돌들을 본 뒤 숲길로 나서 보시기 바랍니다. 표정이 제각각인 돌하르방 48기와 액운을 막는 방사탑, 무덤 곁에 세우던 작은 동자석이 차례로 나타납니다.
  en:
    name: Jeju Stone Park
    description: Islanders built their homes, fenced their fields and guarded their graves with stone. Opened in 2006, this park tells that story within gotjawal, the tangled forest that grows on lava. Its guiding myth is that of Seolmundae Halmang, the giant goddess who made Jeju, and her five hundred sons. See the strange natural lava sculptures in the underground museum, then take the woodland paths to forty-eight stone grandfathers, cairns that ward off misfortune, and small child figures that once kept the dead company.
  ja:
    name: 済州石文化公園
    description: 済州の人々は石で家を建て、畑を囲い、墓を守ってきました。2006年に開園したこの公園は、その歩みを溶岩の上に育つ森、コッチャワルの中で紹介しています。全体を貫くのは、島をつくった巨人の女神ソルムンデハルマンと五百人の息子の神話です。地下の博物館で溶岩が生んだ不思議な形の石を見たら、森の小道へどうぞ。48体のトルハルバン、災いを防ぐ石積みの塔、かつて墓のそばで死者に寄り添った小さな童子石が次々に現れます。
  zh-Hans:
    name: 济州石文化公园
    description: 济州人用石头盖房、围田，也用石头守护坟墓。这座公园于2006年开放，在生长于熔岩之上的原生丛林里讲述这段历史。贯穿全园的是创造济州岛的巨人女神雪门台婆婆和她五百个儿子的神话。先到地下博物馆看看熔岩天然形成的奇石，再走上林间小路，四十八尊石头爷爷、消灾辟邪的石塔，以及昔日立在墓旁陪伴逝者的小小童子石，会依次出现在眼前。
  es:
    name: Parque de la Piedra de Jeju
    description: Los isleños levantaron sus casas, cercaron sus campos y guardaron sus tumbas con piedra. Abierto en 2006, este parque cuenta esa historia dentro del gotjawal, el bosque enmarañado que crece sobre la lava. Su hilo conductor es el mito de Seolmundae Halmang, la diosa gigante que creó Jeju, y sus quinientos hijos. Vea las extrañas esculturas naturales de lava del museo subterráneo y siga los senderos hasta cuarenta y ocho abuelos de piedra, torres contra la mala suerte y figuritas infantiles que acompañaban a los muertos.
  pt:
    name: Parque da Pedra de Jeju
    description: Os ilhéus ergueram casas, cercaram campos e guardaram túmulos com pedra. Aberto em 2006, este parque conta essa história dentro do gotjawal, a mata emaranhada que cresce sobre a lava. O fio condutor é o mito de Seolmundae Halmang, a deusa gigante que criou Jeju, e de seus quinhentos filhos. Veja as estranhas esculturas naturais de lava no museu subterrâneo e siga as trilhas até quarenta e oito avôs de pedra, torres contra o azar e pequenas figuras de crianças que faziam companhia aos mortos.
  vi:
    name: Công viên Văn hóa Đá Jeju
    description: Dân đảo dùng đá để dựng nhà, rào ruộng và canh giữ mộ phần. Mở cửa năm 2006, công viên kể câu chuyện ấy giữa gotjawal, loại rừng rậm mọc trên dung nham. Xuyên suốt là huyền thoại về Seolmundae Halmang, nữ thần khổng lồ tạo ra Jeju, cùng năm trăm người con trai. Hãy xem những khối dung nham tự nhiên kỳ lạ trong bảo tàng ngầm, rồi theo đường rừng đến với bốn mươi tám tượng ông đá, các tháp đá trừ tà và những tượng đồng tử nhỏ xưa kia bầu bạn với người đã khuất.
  th:
    name: อุทยานวัฒนธรรมหินเชจู
    description: ชาวเกาะใช้หินสร้างบ้าน ล้อมไร่ และเฝ้าหลุมศพ อุทยานซึ่งเปิดใน ค.ศ. 2006 แห่งนี้เล่าเรื่องราวนั้นท่ามกลางคตจาวัล ป่ารกที่เติบโตบนลาวา โดยร้อยเรื่องด้วยตำนานของซอลมุนแดฮัลมัง เทพธิดายักษ์ผู้สร้างเชจู กับบุตรชายห้าร้อยคน ชมหินลาวารูปร่างแปลกตาในพิพิธภัณฑ์ใต้ดิน แล้วเดินตามทางในป่าไปพบปู่หินสี่สิบแปดตน กองหินปัดเป่าเคราะห์ร้าย และรูปสลักเด็กตัวเล็กที่เคยตั้งเป็นเพื่อนผู้ล่วงลับ
  id:
    name: Taman Batu Jeju
    description: Penduduk pulau membangun rumah, memagari ladang, dan menjaga makam dengan batu. Taman yang dibuka pada 2006 ini menuturkan kisah itu di tengah gotjawal, hutan lebat yang tumbuh di atas lava. Benang merahnya adalah mitos Seolmundae Halmang, dewi raksasa pencipta Jeju, dan lima ratus putranya. Lihat bentukan lava alami yang ganjil di museum bawah tanah, lalu susuri jalur hutan menuju empat puluh delapan kakek batu, tumpukan batu penolak bala, dan patung anak kecil yang dahulu menemani orang mati.
