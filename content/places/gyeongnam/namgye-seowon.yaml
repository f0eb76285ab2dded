id: tour-129700
region: gyeongnam
lat: 35.548747
lng: 127.783085
address: 경상남도 함양군 수동면 남계서원길 8-11
importance: 2
category: history
placeType: confucian-school
designation: historic-site
era: joseon
worldHeritageId: 1498
texts:
  ko:
    name: 남계서원
    description: '1552년 함양의 선비들이 고장의 학자 정여창을 기려 세운, 소수서원 다음으로 오래된 서원입니다. 앞의 낮은 곳에 공부하는 공간을, 뒤의 높은 곳에 사당을 두는 배치가 여기에서 자리 잡아 이후 서원의 본보기가 되었습니다. 1597년 일본의 재침 때 불탔다가 1612년 옛터에 다시 섰습니다. 문루를 지나면 기숙사 앞 양쪽에 네모난 연못이 하나씩 있습니다. 가파른 계단을 올라 사당 앞에서 돌아서면 지붕들이 층층이 들판으로 내려가는 질서가 보입니다.'
  en:
    name: Namgye Seowon Confucian Academy
    description: Local scholars founded Korea's second-oldest academy in 1552 in memory of Jeong Yeo-chang, a Confucian thinker from Hamyang. Its layout, with study halls on low ground in front and the shrine on high ground behind, became the model for later academies. It burned during the Japanese invasion of 1597 and was rebuilt on this site in 1612. Inside the gate pavilion, notice the pair of square lotus ponds by the dormitories. Then climb the steep steps to the shrine and look back at the roofs descending toward the fields.
  ja:
    name: 灆渓書院
    description: '1552年、咸陽の儒学者たちが郷土の学者、鄭汝昌をしのんで建てた、韓国で2番目に古い書院です。手前の低い所に学びの場、奥の高い所に祠堂を置く配置はここで確立し、後の書院の手本になりました。1597年の慶長の役で焼け、1612年に元の場所に再建されています。楼門をくぐると、寄宿舎の前に四角い蓮池が左右一つずつあります。急な石段を祠堂まで登って振り返れば、屋根が田畑へ向かって順に下っていくのが見えます。'
  zh-Hans:
    name: 蓝溪书院
    description: '1552年，咸阳的儒生为纪念本地学者郑汝昌建起这所书院，它是韩国第二古老的书院。前方低处讲学、后方高处祭祀的格局在这里确立，成为后世书院的范本。书院在1597年日军再度入侵时焚毁，1612年于原址重建。穿过门楼，请留意斋舍前左右各一的方形莲池。再登上陡峭的石阶，从祠堂前回望，只见屋顶层层向田野铺展下去。'
  es:
    name: Academia confuciana Namgye Seowon
    description: Los letrados locales fundaron en 1552 la segunda academia más antigua de Corea, en memoria de Jeong Yeo-chang, pensador de Hamyang. Su disposición, con las aulas delante y abajo y el santuario detrás y arriba, sirvió de modelo a las posteriores. Ardió en la invasión japonesa de 1597 y se reconstruyó aquí en 1612. Pasado el pabellón de entrada, observe los dos estanques cuadrados de lotos junto a los dormitorios. Suba luego la empinada escalera del santuario y vuélvase para ver los tejados descender hacia los campos.
  pt:
    name: Academia Confuciana Namgye Seowon
    description: 'Letrados locais fundaram em 1552 a segunda academia mais antiga da Coreia, em memória de Jeong Yeo-chang, pensador de Hamyang. Sua disposição, com as salas de estudo na frente e embaixo e o santuário atrás e no alto, serviu de modelo às posteriores. Ela queimou na invasão japonesa de 1597 e foi reconstruída aqui em 1612. Depois do pavilhão de entrada, note os dois tanques quadrados de lótus junto aos dormitórios. Suba então a escada íngreme do santuário e olhe para trás: os telhados descem rumo aos campos.'
  vi:
    name: Học viện Nho giáo Namgye Seowon
    description: Năm 1552, nho sĩ địa phương lập ngôi trường cổ thứ hai của Hàn Quốc này để tưởng nhớ Jeong Yeo-chang, học giả quê Hamyang. Bố cục nơi học ở phía trước thấp, đền thờ ở phía sau cao đã thành khuôn mẫu cho các trường về sau. Trường bị đốt khi Nhật xâm lược năm 1597 và được dựng lại trên nền cũ năm 1612. Qua lầu cổng, hãy để ý hai ao sen vuông cạnh nhà nội trú. Sau đó leo bậc dốc lên đền và ngoái nhìn các lớp mái thấp dần về phía cánh đồng.
  th:
    name: สำนักขงจื๊อนัมกเยซอวอน
    description: บัณฑิตท้องถิ่นตั้งสำนักเก่าแก่อันดับสองของเกาหลีแห่งนี้ใน ค.ศ. 1552 เพื่อรำลึกถึงชองยอชัง ปราชญ์ชาวฮัมยัง ผังที่วางที่เรียนไว้ด้านหน้าในที่ต่ำและศาลไว้ด้านหลังในที่สูง กลายเป็นต้นแบบของสำนักรุ่นหลัง สำนักถูกเผาคราวญี่ปุ่นรุกรานใน ค.ศ. 1597 และสร้างใหม่บนที่เดิมใน ค.ศ. 1612 เมื่อผ่านหอประตู ลองสังเกตสระบัวสี่เหลี่ยมคู่หนึ่งข้างเรือนพัก แล้วขึ้นบันไดชันไปที่ศาล หันกลับมาจะเห็นหลังคาลดหลั่นลงสู่ทุ่งนา
  id:
    name: Akademi Konfusianisme Namgye Seowon
    description: Para sarjana setempat mendirikan akademi tertua kedua di Korea ini pada 1552 untuk mengenang Jeong Yeo-chang, pemikir asal Hamyang. Tata letaknya, ruang belajar di depan yang rendah dan tempat pemujaan di belakang yang tinggi, menjadi teladan akademi berikutnya. Bangunannya terbakar dalam invasi Jepang 1597 dan didirikan kembali di sini pada 1612. Selepas paviliun gerbang, perhatikan sepasang kolam teratai persegi dekat asrama. Lalu naiki tangga curam ke tempat pemujaan dan lihat atap-atap berundak turun ke arah sawah.
