id: tour-751881
region: jeonnam
lat: 34.453525
lng: 127.517777
address: 전남 고흥군 봉래면 하반로 490
importance: 2
category: culture
placeType: museum
era: modern
texts:
  ko:
    name: 나로우주센터 우주과학관
    description: 한국의 우주 발사장이 외딴 섬 외나로도에 들어선 것은 남쪽으로 바다가 트여 로켓을 안전하게 날릴 수 있기 때문입니다. 2013년 나로호가 두 번의 실패 끝에 이곳에서 위성을 궤도에 올렸고, 2022년에는 국내 기술로 만든 누리호가 뒤를 이었습니다. 발사대는 통제 구역이지만 2009년 문을 연 입구의 과학관은 누구나 관람할 수 있습니다. 야외의 로켓 모형으로 크기를 가늠해 본 뒤, 안에서 발사 원리와 인공위성의 역할을 직접 체험해 보시기 바랍니다.
  en:
    name: Naro Space Center Science Museum
    description: Korea built its spaceport on remote Oenarodo Island because the open sea to the south gives rockets a safe flight path. In 2013, after two failures, the Naro rocket carried a satellite into orbit from here, and the domestically built Nuri followed in 2022. The launch pads are off limits, but this museum at the entrance, opened in 2009, welcomes everyone. Gauge the scale from the rocket models outside, then try the hands-on exhibits explaining how launches work and what satellites do.
  ja:
    name: 羅老宇宙センター宇宙科学館
    description: 韓国の宇宙基地が遠い外羅老島に造られたのは、南に海が開け、ロケットを安全に飛ばせるからです。2013年、羅老号が二度の失敗の末にここから衛星を軌道に乗せ、2022年には国産のヌリ号がそれに続きました。発射台には立ち入れませんが、2009年に開館した入り口の科学館は誰でも見学できます。屋外のロケット模型で大きさを確かめたら、館内の体験展示で打ち上げの仕組みと人工衛星の役割に触れてみてください。
  zh-Hans:
    name: 罗老宇航中心宇宙科学馆
    description: 韩国把航天发射场建在偏远的外罗老岛，是因为南面海域开阔，火箭可以安全飞行。2013年，罗老号在两次失败之后从这里把卫星送入轨道；2022年，韩国自主研制的世界号也发射成功。发射台属于管制区域，但入口处这座2009年开放的科学馆人人都可参观。先在户外的火箭模型旁感受一下它的体量，再到馆内通过互动展项了解发射原理和人造卫星的作用。
  es:
    name: Museo de Ciencias del Centro Espacial Naro
    description: Corea construyó su base espacial en la remota isla de Oenarodo porque el mar abierto al sur ofrece a los cohetes una trayectoria segura. En 2013, tras dos fracasos, el cohete Naro puso desde aquí un satélite en órbita, y en 2022 lo siguió el Nuri, de fabricación nacional. Las plataformas son zona restringida, pero este museo de la entrada, abierto en 2009, recibe a todos. Aprecie la escala en las maquetas del exterior y pruebe los módulos interactivos sobre cómo funciona un lanzamiento y para qué sirven los satélites.
  pt:
    name: Museu de Ciências do Centro Espacial Naro
    description: A Coreia construiu sua base espacial na remota ilha de Oenarodo porque o mar aberto ao sul dá aos foguetes uma trajetória segura. Em 2013, após dois fracassos, o foguete Naro levou daqui um satélite à órbita, e em 2022 foi a vez do Nuri, de fabricação nacional. As plataformas são área restrita, mas este museu na entrada, aberto em 2009, recebe a todos. Avalie a escala pelos modelos de foguetes ao ar livre e experimente as mostras interativas sobre como funciona um lançamento e para que servem os satélites.
  vi:
    name: Bảo tàng Khoa học Trung tâm Vũ trụ Naro
    description: Hàn Quốc xây sân bay vũ trụ trên đảo Oenarodo xa xôi vì vùng biển rộng phía nam cho tên lửa đường bay an toàn. Năm 2013, sau hai lần thất bại, tên lửa Naro từ đây đưa vệ tinh lên quỹ đạo, và năm 2022 đến lượt Nuri, tên lửa chế tạo trong nước. Bệ phóng là khu vực cấm, nhưng bảo tàng ở lối vào, mở cửa năm 2009, đón mọi du khách. Hãy ước lượng kích thước qua mô hình tên lửa ngoài trời, rồi thử các thiết bị tương tác giải thích nguyên lý phóng và vai trò của vệ tinh.
  th:
    name: พิพิธภัณฑ์วิทยาศาสตร์ศูนย์อวกาศนาโร
    description: เกาหลีสร้างท่าอวกาศบนเกาะเวนาโรโดอันห่างไกล เพราะทะเลเปิดทางใต้ทำให้จรวดมีเส้นทางบินที่ปลอดภัย ใน ค.ศ. 2013 จรวดนาโรส่งดาวเทียมจากที่นี่ขึ้นสู่วงโคจรได้หลังล้มเหลวสองครั้ง และจรวดนูรีที่สร้างเองในประเทศก็ทำสำเร็จใน ค.ศ. 2022 ฐานปล่อยเป็นเขตหวงห้าม แต่พิพิธภัณฑ์ตรงทางเข้าซึ่งเปิดใน ค.ศ. 2009 ต้อนรับทุกคน ลองเทียบขนาดกับแบบจำลองจรวดกลางแจ้ง แล้วเข้าไปทดลองชุดจัดแสดงที่อธิบายหลักการปล่อยจรวดและหน้าที่ของดาวเทียม
  id:
    name: Museum Sains Pusat Antariksa Naro
    description: Korea membangun bandar antariksanya di Pulau Oenarodo yang terpencil karena laut lepas di selatan memberi roket lintasan yang aman. Pada 2013, setelah dua kegagalan, roket Naro mengantar satelit ke orbit dari sini, disusul Nuri buatan dalam negeri pada 2022. Landasan peluncurannya tertutup untuk umum, tetapi museum di pintu masuk yang dibuka pada 2009 ini menerima siapa saja. Rasakan ukurannya lewat model roket di luar, lalu cobalah peraga interaktif tentang cara kerja peluncuran dan fungsi satelit.
