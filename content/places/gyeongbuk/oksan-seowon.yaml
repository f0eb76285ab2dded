id: tour-126212
region: gyeongbuk
lat: 36.011794
lng: 129.163176
address: 경상북도 경주시 안강읍 옥산서원길 216-27
importance: 2
category: history
placeType: confucian-school
designation: historic-site
era: joseon
worldHeritageId: 1498
texts:
  ko:
    name: 옥산서원
    description: 양동마을에서 태어나 퇴계 이황에게 길을 열어 준 성리학자 이언적을 기려 1572년에 세웠습니다. 바로 앞에 맑은 계곡이 흐르는데도 건물은 마당을 빈틈없이 둘러싸, 유생의 눈을 책에 붙들어 둡니다. 책을 잘 지킨 곳이기도 해서, 한국에 남은 가장 오래된 역사서인 삼국사기 한 질이 온전히 전합니다. 강당 처마 밑의 힘찬 현판은 명필 김정희의 글씨입니다. 나올 때는 마음을 씻는 곳이라는 너럭바위, 세심대에 잠시 앉아 보십시오.
  en:
    name: Oksan Seowon Confucian Academy
    description: This academy was founded in 1572 to honour Yi Eon-jeok, the philosopher from Yangdong Village whose work paved the way for Yi Hwang. A lovely stream runs just outside, yet the buildings close tightly around the courtyard, keeping students' eyes on their books. Those books were well guarded, and include a complete copy of the Samguk Sagi, Korea's oldest surviving chronicle. The bold name board on the lecture hall is by the calligrapher Kim Jeong-hui. Afterwards, rest on Sesimdae, the streamside rock for washing the mind.
  ja:
    name: 玉山書院
    description: 良洞村に生まれ、李滉に道を開いた儒学者、李彦迪をまつって1572年に建てられました。すぐ外を清らかな渓流が流れているのに、建物は中庭を隙間なく囲み、学生の目を書物に向けさせます。蔵書をよく守ったことでも知られ、韓国に現存する最古の歴史書『三国史記』が全巻そろって伝わります。講堂の力強い扁額は、名筆の金正喜によるものです。帰りには「心を洗う場所」という名の平らな岩、洗心台でひと休みしてください。
  zh-Hans:
    name: 玉山书院
    description: 书院建于1572年，奉祀出身良洞村、为李滉开辟了道路的理学家李彦迪。门外就是清澈的溪流，房舍却把庭院围得严严实实，好让学生专心读书。这里的藏书也保管得很好，其中有一整套《三国史记》，那是韩国现存最古老的史书。讲堂上那块笔力雄健的匾额，出自书法家金正喜之手。参观之后，不妨到溪边名为洗心台的磐石上小坐片刻。
  es:
    name: Academia confuciana Oksan Seowon
    description: Se fundó en 1572 en honor de Yi Eon-jeok, el filósofo de la aldea de Yangdong que abrió camino a Yi Hwang. Justo fuera corre un bonito arroyo, pero los edificios se cierran en torno al patio para que los alumnos no apartaran la vista de los libros. Esos libros se guardaron bien e incluyen un ejemplar completo del Samguk Sagi, la crónica coreana más antigua conservada. El vigoroso letrero del aula es del calígrafo Kim Jeong-hui. Al salir, descanse en Sesimdae, la roca donde se lava la mente.
  pt:
    name: Academia Confuciana Oksan Seowon
    description: Foi fundada em 1572 em honra de Yi Eon-jeok, o filósofo da aldeia de Yangdong que abriu caminho para Yi Hwang. Um belo riacho corre logo ali fora, mas os prédios se fecham em torno do pátio, mantendo os olhos dos alunos nos livros. Esses livros foram bem guardados e incluem um exemplar completo do Samguk Sagi, a mais antiga crônica coreana preservada. A placa vigorosa do salão de aulas é do calígrafo Kim Jeong-hui. Na saída, descanse em Sesimdae, a rocha onde se lava a mente.
  vi:
    name: Học viện Nho giáo Oksan Seowon
    description: Trường được lập năm 1572 để thờ Yi Eon-jeok, nhà nho quê làng Yangdong đã mở đường cho Yi Hwang. Ngay bên ngoài có dòng suối đẹp, nhưng các gian nhà khép kín quanh sân để học trò chỉ chú tâm vào sách. Sách ở đây cũng được giữ gìn cẩn thận, trong đó có trọn bộ Tam quốc sử ký, bộ sử cổ nhất còn lại của Hàn Quốc. Tấm biển nét bút mạnh mẽ ở giảng đường là của nhà thư pháp Kim Jeong-hui. Khi ra, hãy nghỉ chân trên Sesimdae, tảng đá gột rửa tâm hồn bên suối.
  th:
    name: สำนักขงจื๊ออกซานซอวอน
    description: สำนักนี้ตั้งขึ้นใน ค.ศ. 1572 เพื่อยกย่องอีออนจอก ปราชญ์จากหมู่บ้านยังดงผู้ปูทางให้อีฮวัง แม้มีลำธารงามอยู่ด้านนอก อาคารกลับล้อมลานไว้มิดชิดเพื่อให้ศิษย์จดจ่อกับตำรา หนังสือที่นี่ได้รับการรักษาอย่างดี รวมถึงซัมกุกซากีครบชุด ซึ่งเป็นพงศาวดารเก่าแก่ที่สุดที่ยังเหลือของเกาหลี ป้ายชื่อลายเส้นทรงพลังบนหอบรรยายเป็นฝีมือคิมจองฮี ขากลับลองนั่งพักที่เซชิมแด ลานหินริมน้ำซึ่งชื่อแปลว่าที่ชำระใจ
  id:
    name: Akademi Konfusianisme Oksan Seowon
    description: Akademi ini didirikan pada 1572 untuk menghormati Yi Eon-jeok, filsuf dari Desa Yangdong yang merintis jalan bagi Yi Hwang. Sungai indah mengalir tepat di luar, tetapi bangunannya mengurung halaman rapat-rapat agar mata murid tetap pada buku. Koleksi bukunya terjaga baik, termasuk satu set lengkap Samguk Sagi, kronik tertua Korea yang masih ada. Papan nama bergaris tegas di aula kuliah ditulis kaligrafer Kim Jeong-hui. Sesudahnya, beristirahatlah di Sesimdae, batu tepi sungai tempat membasuh batin.
