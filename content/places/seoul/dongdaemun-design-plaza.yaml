id: tour-2470006
region: seoul
lat: 37.566108
lng: 127.009571
address: 서울특별시 중구 을지로 281
importance: 3
category: culture
placeType: landmark
era: modern
petPolicy: partial
texts:
  ko:
    name: 동대문디자인플라자
    description: 직선을 찾기 어려운 이 은빛 건물은 건축가 자하 하디드의 설계로 2014년 문을 열었습니다. 겉면을 덮은 알루미늄 판 4만 5천여 장은 크기와 굽은 정도가 저마다 다릅니다. 밤새 불을 밝히는 의류 시장 한가운데에서 디자인 전시와 서울패션위크가 열립니다. 이 자리에는 원래 운동장이 있었는데, 철거 과정에서 조선 시대 성벽과 두 칸짜리 수문이 나와 뒤편 공원에 보존되었습니다. 해가 지고 판의 작은 구멍으로 빛이 새어 나올 때 한 바퀴 돌아보십시오.
  en:
    name: Dongdaemun Design Plaza
    description: It is hard to find a straight line on this silver building, designed by Zaha Hadid and opened in 2014. Some forty-five thousand aluminium panels cover it, varying in size and curve. Surrounded by all-night clothing markets, it hosts design exhibitions and Seoul Fashion Week. A stadium once stood here, and its demolition uncovered a Joseon city wall and a two-arched water gate, now preserved in the park behind. Circle the building after sunset, when light seeps through tiny holes in its skin.
  ja:
    name: 東大門デザインプラザ
    description: 直線がほとんど見当たらないこの銀色の建物は、ザハ・ハディドの設計で2014年に開館しました。表面を覆う約4万5千枚のアルミパネルは、大きさも曲がり方もさまざまです。夜通し営業する衣料品市場に囲まれ、デザイン展やソウルファッションウィークの会場になっています。かつてここには競技場があり、その撤去の際に見つかった朝鮮時代の城壁と二連アーチの水門が、裏の公園に保存されています。パネルの小さな穴から光がこぼれる日没後に、ひと回りしてみてください。
  zh-Hans:
    name: 东大门设计广场
    description: 在这座银色建筑上很难找到一条直线。它由扎哈·哈迪德设计，2014年开馆，外表覆盖着约四万五千块大小和弧度各异的铝板。四周是通宵营业的服装市场，馆内则举办设计展览和首尔时装周。这里原是一座体育场，拆除时发现了朝鲜时代的城墙和一座双孔水门，如今保存在后面的公园里。日落之后，灯光从铝板的小孔中透出，正适合绕着它走一圈。
  es:
    name: Dongdaemun Design Plaza
    description: Cuesta hallar una línea recta en este edificio plateado, diseñado por Zaha Hadid e inaugurado en 2014. Lo cubren unos cuarenta y cinco mil paneles de aluminio de distinto tamaño y curvatura. Rodeado de mercados de ropa abiertos toda la noche, acoge exposiciones de diseño y la Semana de la Moda de Seúl. Antes hubo aquí un estadio, cuya demolición reveló una muralla de Joseon y una compuerta de dos arcos, conservadas en el parque trasero. Rodéelo tras el ocaso, cuando la luz se filtra por sus diminutas perforaciones.
  pt:
    name: Dongdaemun Design Plaza
    description: É difícil achar uma linha reta neste edifício prateado, projetado por Zaha Hadid e inaugurado em 2014. Cerca de quarenta e cinco mil painéis de alumínio, de tamanhos e curvas variados, o revestem. Cercado de mercados de roupas que viram a noite, recebe mostras de design e a Semana de Moda de Seul. Antes havia aqui um estádio, cuja demolição revelou uma muralha de Joseon e uma comporta de dois arcos, preservadas no parque dos fundos. Dê a volta nele ao anoitecer, quando a luz escapa por seus furinhos.
  vi:
    name: Dongdaemun Design Plaza
    description: Thật khó tìm một đường thẳng trên tòa nhà màu bạc do Zaha Hadid thiết kế, mở cửa năm 2014 này. Khoảng bốn mươi lăm nghìn tấm nhôm với kích thước và độ cong khác nhau phủ kín bề mặt. Nằm giữa những khu chợ quần áo mở thâu đêm, nơi đây tổ chức triển lãm thiết kế và Tuần lễ Thời trang Seoul. Chỗ này trước là sân vận động, khi phá dỡ đã lộ ra tường thành Joseon và một cửa nước hai vòm, nay được giữ trong công viên phía sau. Hãy dạo quanh sau hoàng hôn, khi ánh đèn lọt qua những lỗ nhỏ trên lớp vỏ.
  th:
    name: ทงแดมุนดีไซน์พลาซา
    description: อาคารสีเงินหลังนี้แทบหาเส้นตรงไม่พบ ออกแบบโดยซาฮา ฮาดิด และเปิดใน ค.ศ. 2014 ผิวอาคารหุ้มด้วยแผ่นอะลูมิเนียมราวสี่หมื่นห้าพันแผ่นที่มีขนาดและความโค้งต่างกัน ท่ามกลางตลาดเสื้อผ้าที่เปิดตลอดคืน ที่นี่ใช้จัดนิทรรศการออกแบบและโซลแฟชั่นวีก เดิมพื้นที่นี้เป็นสนามกีฬา เมื่อรื้อออกจึงพบกำแพงเมืองสมัยโชซอนและประตูน้ำสองช่องโค้ง ซึ่งอนุรักษ์ไว้ในสวนด้านหลัง ลองเดินรอบอาคารหลังตะวันตกดิน ยามแสงไฟลอดผ่านรูเล็ก ๆ บนผนัง
  id:
    name: Dongdaemun Design Plaza
    description: Sulit menemukan garis lurus pada gedung perak rancangan Zaha Hadid yang dibuka pada 2014 ini. Sekitar empat puluh lima ribu panel aluminium dengan ukuran dan lengkung beragam menyelimutinya. Dikelilingi pasar pakaian yang buka semalaman, gedung ini menggelar pameran desain dan Pekan Mode Seoul. Dahulu di sini berdiri stadion, dan pembongkarannya menyingkap tembok kota Joseon serta pintu air berlengkung dua, yang kini dilestarikan di taman belakang. Kelilingilah selepas senja, saat cahaya merembes dari lubang-lubang kecil dindingnya.
