id: tour-125994
region: daejeon
lat: 36.375993
lng: 127.380271
address: 대전광역시 유성구 대덕대로 480
importance: 3
category: culture
placeType: park
era: modern
closedWeekdays: [monday]
texts:
  ko:
    name: 엑스포과학공원
    description: '1993년 이 자리에서 우리나라 최초의 국제 공인 세계박람회가 열렸습니다. 석 달 동안 약 1,400만 명이 다녀갔고, 대전은 과학 도시로 이름을 굳혔습니다. 전시관은 대부분 사라졌지만 높이 93미터의 한빛탑은 그대로 남아 있습니다. 돌로 쌓은 아랫부분은 경주의 옛 천문대인 첨성대를 본떴고, 금속으로 된 윗부분은 미래를 가리킵니다. 노란 마스코트 꿈돌이를 찾아본 뒤, 해 질 녘에는 빨강과 파랑 아치가 엇갈린 엑스포다리를 건너 보시기 바랍니다.'
  en:
    name: Expo Science Park
    description: Korea's first officially recognised world exposition took place here in 1993. Some fourteen million people came in three months, sealing Daejeon's reputation as a city of science. Most pavilions are gone, but the 93-metre Hanbit Tower still stands. Its stone base echoes Cheomseongdae, the ancient observatory in Gyeongju, while its metal spire points to the future. Look out for Kumdori, the fair's yellow mascot, and at dusk cross the Expo Bridge beneath its intersecting red and blue arches.
  ja:
    name: エキスポ科学公園
    description: '1993年、この場所で韓国初の国際公認の博覧会が開かれました。三か月でおよそ1,400万人が訪れ、大田は科学の街としての名を確かなものにしました。パビリオンの多くは姿を消しましたが、高さ93メートルのハンビッ塔は今も立っています。石積みの下部は慶州の古代の天文台、瞻星台にならい、金属の先端は未来を指しています。黄色いマスコットのクムドリを探したら、夕暮れには赤と青のアーチが交差するエキスポ橋を渡ってみてください。'
  zh-Hans:
    name: 世博科学公园
    description: '1993年，韩国首个获得国际认可的世界博览会在这里举行。三个月间约有一千四百万人到访，大田从此坐稳了科学之城的名号。当年的展馆大多已经拆除，93米高的韩光塔却依然矗立。石砌的塔基仿照庆州的古天文台瞻星台，金属塔尖则指向未来。请找找黄色的吉祥物梦精灵，黄昏时再走上红蓝双拱交错的世博桥。'
  es:
    name: Parque Científico de la Expo
    description: Aquí se celebró en 1993 la primera exposición internacional de Corea con reconocimiento oficial. Unos catorce millones de personas acudieron en tres meses y consagraron a Daejeon como ciudad de la ciencia. Casi todos los pabellones han desaparecido, pero sigue en pie la torre Hanbit, de 93 metros. Su base de piedra recuerda a Cheomseongdae, el antiguo observatorio de Gyeongju, y su aguja metálica apunta al futuro. Busque a Kumdori, la mascota amarilla, y al atardecer cruce el puente de la Expo bajo sus arcos rojo y azul.
  pt:
    name: Parque Científico da Expo
    description: Aqui aconteceu, em 1993, a primeira exposição internacional oficialmente reconhecida da Coreia. Cerca de catorze milhões de pessoas vieram em três meses, consagrando Daejeon como cidade da ciência. Quase todos os pavilhões se foram, mas a torre Hanbit, de 93 metros, continua de pé. Sua base de pedra lembra Cheomseongdae, o antigo observatório de Gyeongju, e a agulha metálica aponta para o futuro. Procure Kumdori, o mascote amarelo, e ao entardecer atravesse a ponte da Expo sob os arcos vermelho e azul.
  vi:
    name: Công viên Khoa học Expo
    description: Năm 1993, triển lãm thế giới đầu tiên của Hàn Quốc được quốc tế công nhận đã diễn ra tại đây. Khoảng mười bốn triệu người đến trong ba tháng, khẳng định danh tiếng thành phố khoa học của Daejeon. Phần lớn các nhà triển lãm không còn, nhưng tháp Hanbit cao 93 mét vẫn đứng đó. Chân tháp bằng đá phỏng theo đài thiên văn cổ Cheomseongdae ở Gyeongju, còn chóp kim loại hướng về tương lai. Hãy tìm linh vật màu vàng Kumdori, rồi lúc hoàng hôn đi qua cầu Expo với hai vòm đỏ và xanh đan nhau.
  th:
    name: อุทยานวิทยาศาสตร์เอ็กซ์โป
    description: งานมหกรรมโลกครั้งแรกของเกาหลีที่ได้รับการรับรองอย่างเป็นทางการจัดขึ้นที่นี่เมื่อ ค.ศ. 1993 มีผู้ชมราวสิบสี่ล้านคนในสามเดือน ทำให้แทจอนได้ชื่อว่าเป็นเมืองวิทยาศาสตร์ อาคารจัดแสดงส่วนใหญ่ไม่อยู่แล้ว แต่หอคอยฮันบิตสูง 93 เมตรยังตั้งตระหง่าน ฐานหินจำลองแบบจากช็อมซองแด หอดูดาวโบราณแห่งคย็องจู ส่วนยอดโลหะชี้ไปสู่อนาคต ลองมองหากุมโดรี มาสคอตสีเหลือง แล้วเดินข้ามสะพานเอ็กซ์โปใต้ซุ้มโค้งสีแดงและน้ำเงินยามพลบค่ำ
  id:
    name: Taman Sains Expo
    description: Pameran dunia pertama Korea yang diakui resmi berlangsung di sini pada 1993. Sekitar empat belas juta orang datang dalam tiga bulan, mengukuhkan Daejeon sebagai kota sains. Sebagian besar paviliun sudah tiada, tetapi Menara Hanbit setinggi 93 meter masih berdiri. Dasar batunya meniru Cheomseongdae, observatorium kuno di Gyeongju, sedangkan puncak logamnya menunjuk ke masa depan. Carilah Kumdori, si maskot kuning, lalu saat senja seberangi Jembatan Expo di bawah lengkung merah dan birunya yang bersilangan.
