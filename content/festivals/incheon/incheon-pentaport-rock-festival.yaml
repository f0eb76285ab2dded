id: tour-561027
region: incheon
lat: 37.40778
lng: 126.632471
address: 인천광역시 연수구 센트럴로 350
importance: 3
startDate: '2026-07-31'
endDate: '2026-08-02'
texts:
  ko:
    name: 인천펜타포트 락 페스티벌
    description: '2006년에 첫 무대를 올린 펜타포트는 한국의 여름을 대표하는 록 축제입니다. 송도의 고층 건물을 배경으로 한 달빛축제공원에서 해외 유명 밴드와 국내 밴드가 낮부터 밤까지 연주합니다. 깃발을 흔들며 한목소리로 따라 부르는 관객도 볼거리입니다. 입장권은 미리 구하고, 한여름 더위에 대비해 모자와 물을 챙기시기 바랍니다.'
  en:
    name: Incheon Pentaport Rock Festival
    description: First staged in 2006, Pentaport is the defining rock festival of the Korean summer. International headliners and Korean bands play from midday into the night at Moonlight Festival Park, against the towers of Songdo. The audience, waving flags and singing every line, is part of the show. Get tickets ahead, and prepare for the heat with a hat and water.
  ja:
    name: 仁川ペンタポート・ロック・フェスティバル
    description: '2006年に始まったペンタポートは、韓国の夏を代表するロックの祭典です。松島の高層ビルを背にした月光祝祭公園で、海外の有名バンドと韓国のバンドが昼から夜まで演奏します。旗を振り、声をそろえて歌う観客も見ものです。チケットは早めに入手し、暑さに備えて帽子と水をご用意ください。'
  zh-Hans:
    name: 仁川Pentaport摇滚音乐节
    description: 这个始于2006年的音乐节，是韩国夏季摇滚盛事的代表。在以松岛高楼为背景的月光庆典公园，海外知名乐队与韩国乐队从白天演到夜晚。挥舞旗帜、齐声合唱的观众本身也是一景。请提前购票，并备好帽子和饮用水防暑。
  es:
    name: Festival de Rock Pentaport de Incheon
    description: Nacido en 2006, Pentaport es el gran festival de rock del verano coreano. Estrellas internacionales y bandas del país tocan desde el mediodía hasta la noche en el parque Dalbit, ante las torres de Songdo. El público, que agita banderas y corea cada verso, forma parte del espectáculo. Compre la entrada antes y lleve gorra y agua para el calor.
  pt:
    name: Festival de Rock Pentaport de Incheon
    description: Criado em 2006, o Pentaport é o grande festival de rock do verão coreano. Atrações internacionais e bandas do país tocam do meio-dia até a noite no parque Dalbit, diante das torres de Songdo. A plateia, que agita bandeiras e canta cada verso, faz parte do espetáculo. Compre o ingresso antes e leve boné e água para o calor.
  vi:
    name: Lễ hội nhạc rock Pentaport Incheon
    description: Ra mắt năm 2006, Pentaport là lễ hội rock tiêu biểu của mùa hè Hàn Quốc. Các ban nhạc quốc tế tên tuổi và ban nhạc Hàn chơi từ trưa đến đêm tại công viên Dalbit, trước những tòa tháp Songdo. Khán giả phất cờ, hát theo từng câu cũng là một phần của buổi diễn. Hãy mua vé sớm, mang mũ và nước để chống nóng.
  th:
    name: เทศกาลร็อกอินชอนเพนทาพอร์ต
    description: เพนทาพอร์ตเริ่มใน ค.ศ. 2006 และเป็นเทศกาลร็อกประจำฤดูร้อนของเกาหลี วงดังจากต่างประเทศกับวงเกาหลีเล่นตั้งแต่กลางวันจนค่ำที่สวนทัลบิต โดยมีตึกสูงของซงโดเป็นฉากหลัง ผู้ชมที่โบกธงและร้องตามพร้อมกันก็เป็นส่วนหนึ่งของการแสดง ควรซื้อบัตรล่วงหน้าและเตรียมหมวกกับน้ำไว้สู้อากาศร้อน
  id:
    name: Festival Rock Pentaport Incheon
    description: Pertama digelar pada 2006, Pentaport adalah festival rock utama musim panas Korea. Bintang internasional dan band Korea tampil dari siang hingga malam di Taman Dalbit, berlatar menara-menara Songdo. Penonton yang mengibarkan bendera dan ikut bernyanyi menjadi bagian dari pertunjukan. Belilah tiket lebih awal, serta siapkan topi dan air untuk menghadapi panas.
