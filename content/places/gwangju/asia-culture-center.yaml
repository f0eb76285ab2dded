id: tour-2009775
region: gwangju
lat: 35.146086
lng: 126.919294
address: 전남광주통합특별시 동구 문화전당로 38
importance: 3
category: culture
placeType: gallery
era: modern
isTop100: true
closedWeekdays: [monday]
texts:
  ko:
    name: 국립아시아문화전당
    description: 거리에서는 공원처럼 보이지만 극장과 전시관, 도서관이 발아래에 펼쳐져 있습니다. 2015년 문을 연 이곳을 건축가 우규승은 대부분 지하에 배치했습니다. 1980년 5월 시민군이 마지막까지 지킨 흰 건물, 옛 전남도청을 가리지 않기 위해서입니다. 잔디밭의 네모난 천창은 낮에는 햇빛을 아래로 들이고 밤에는 등불처럼 빛납니다. 광장으로 내려가면 아시아 각지의 현대 미술과 공연을 만날 수 있고, 어린이를 위한 공간도 따로 있습니다.
  en:
    name: National Asian Culture Center
    description: From the street it looks like a park, because the theatres, galleries and library lie beneath your feet. Architect Kyu Sung Woo sank most of this complex, opened in 2015, below ground so that nothing would overshadow the white former provincial office, where Gwangju's citizens made their last stand in May 1980. Square skylights on the lawns carry daylight down and glow at night. Descend to the plaza for contemporary art and performance from across Asia, and a wing devoted to children.
  ja:
    name: 国立アジア文化殿堂
    description: 通りからは公園のように見えますが、足元には劇場や展示館、図書館が広がっています。2015年に開館したこの施設の大部分を、建築家のウ・ギュスンは地下に収めました。1980年5月に光州の市民が最後まで立てこもった白い建物、旧全羅南道庁を隠さないためです。芝生の四角い天窓は、昼は日差しを下へ届け、夜は明かりとなります。広場へ下りると、アジア各地の現代美術や公演に出会え、子どものための施設もあります。
  zh-Hans:
    name: 国立亚洲文化殿堂
    description: 从街上看，这里像一座公园，因为剧场、展馆和图书馆都在脚下。这组建筑于2015年开放，建筑师禹圭升把大部分空间沉入地下，为的是不遮挡那座白色的旧全罗南道厅，1980年5月，光州市民曾在那里坚守到最后。草坪上的方形天窗白天把阳光引入地下，夜晚则亮如灯笼。走下广场，可以欣赏亚洲各地的当代艺术和演出，还有专为儿童设立的场馆。
  es:
    name: Centro Nacional de Cultura Asiática
    description: Desde la calle parece un parque, porque los teatros, las galerías y la biblioteca quedan bajo sus pies. El arquitecto Kyu Sung Woo soterró casi todo el complejo, abierto en 2015, para no eclipsar la blanca antigua sede provincial, último reducto de los ciudadanos de Gwangju en mayo de 1980. Las claraboyas cuadradas del césped llevan abajo la luz del día y brillan de noche. Descienda a la plaza para encontrar arte contemporáneo y espectáculos de toda Asia, además de un ala dedicada a los niños.
  pt:
    name: Centro Nacional de Cultura Asiática
    description: Da rua parece um parque, porque os teatros, as galerias e a biblioteca ficam sob os seus pés. O arquiteto Kyu Sung Woo enterrou quase todo o complexo, aberto em 2015, para não ofuscar o prédio branco da antiga sede provincial, último reduto dos cidadãos de Gwangju em maio de 1980. Claraboias quadradas no gramado levam a luz do dia para baixo e brilham à noite. Desça à praça para ver arte contemporânea e espetáculos de toda a Ásia, além de uma ala dedicada às crianças.
  vi:
    name: Trung tâm Văn hóa Châu Á Quốc gia
    description: Nhìn từ ngoài phố, nơi đây giống một công viên, vì nhà hát, phòng trưng bày và thư viện đều nằm dưới chân bạn. Kiến trúc sư Kyu Sung Woo đặt phần lớn công trình khánh thành năm 2015 này dưới mặt đất để không che khuất tòa tỉnh đường cũ màu trắng, nơi người dân Gwangju cố thủ đến cùng vào tháng 5 năm 1980. Các giếng trời vuông trên bãi cỏ dẫn nắng xuống và phát sáng về đêm. Xuống quảng trường, bạn sẽ gặp nghệ thuật đương đại, các buổi biểu diễn từ khắp châu Á và một khu riêng cho trẻ em.
  th:
    name: ศูนย์วัฒนธรรมเอเชียแห่งชาติ
    description: มองจากถนนที่นี่ดูเหมือนสวนสาธารณะ เพราะโรงละคร หอศิลป์ และห้องสมุดอยู่ใต้ฝ่าเท้า สถาปนิกอูคยูซึงวางพื้นที่ส่วนใหญ่ของศูนย์ซึ่งเปิดใน ค.ศ. 2015 ไว้ใต้ดิน เพื่อไม่ให้บดบังศาลากลางจังหวัดหลังเก่าสีขาว ที่มั่นสุดท้ายของชาวควังจูในเดือนพฤษภาคม ค.ศ. 1980 ช่องแสงสี่เหลี่ยมบนสนามหญ้านำแดดลงไปข้างล่างและส่องสว่างยามค่ำ เมื่อลงไปที่ลานจะพบศิลปะร่วมสมัยและการแสดงจากทั่วเอเชีย รวมถึงอาคารสำหรับเด็กโดยเฉพาะ
  id:
    name: Pusat Kebudayaan Asia Nasional
    description: Dari jalan tempat ini tampak seperti taman, sebab teater, galeri, dan perpustakaannya berada di bawah kaki Anda. Arsitek Kyu Sung Woo membenamkan sebagian besar kompleks yang dibuka pada 2015 ini agar tidak menutupi bekas kantor provinsi berwarna putih, pertahanan terakhir warga Gwangju pada Mei 1980. Jendela atap persegi di rerumputan menyalurkan cahaya siang dan berpendar pada malam hari. Turunlah ke plaza untuk menikmati seni kontemporer dan pertunjukan dari seluruh Asia, serta gedung khusus anak.
