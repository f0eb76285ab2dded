id: tour-2804708
region: chungbuk
lat: 36.642942
lng: 127.47222
address: 충청북도 청주시 흥덕구 직지대로 713
importance: 3
category: culture
placeType: museum
closedWeekdays: [monday]
texts:
  ko:
    name: 청주고인쇄박물관
    description: '1377년 이 자리에 있던 흥덕사에서 승려들이 금속활자로 선불교의 가르침을 찍어 냈습니다. 구텐베르크 성서보다 70여 년 앞선 이 책 직지는 현존하는 가장 오래된 금속활자본입니다. 절의 위치는 오래 잊혔다가 1985년 절 이름을 새긴 쇠북이 나오면서 밝혀졌습니다. 한 권만 남은 원본은 프랑스 국립도서관에 있고, 이곳에서는 영인본과 복원한 활자를 보여 줍니다. 밀랍에 새긴 글자가 쇳물을 거쳐 활자가 되는 과정을 살펴본 뒤 바로 옆 절터에도 들러 보시기 바랍니다.'
  en:
    name: Cheongju Early Printing Museum
    description: In 1377, monks at Heungdeoksa Temple on this spot printed a collection of Zen teachings. Known as Jikji, it is the oldest surviving book made with movable metal type, more than seventy years older than the Gutenberg Bible. The temple's location was forgotten until a gong bearing its name was unearthed in 1985. The one remaining volume is in the National Library of France, so here you see facsimiles and recast type. Follow how characters carved in wax become metal, then step outside to the temple site.
  ja:
    name: 清州古印刷博物館
    description: '1377年、この場所にあった興徳寺で、僧たちが禅の教えを金属活字で印刷しました。グーテンベルク聖書より七十年以上早いこの本「直指」は、現存する最古の金属活字本です。寺の位置は長く忘れられていましたが、1985年に寺名を刻んだ金鼓が出土して判明しました。一冊だけ残る原本はフランス国立図書館にあり、ここでは複製と復元した活字を展示しています。蜜ろうに彫った文字が金属の活字になる過程を見たら、隣の寺跡にも寄ってみてください。'
  zh-Hans:
    name: 清州古印刷博物馆
    description: '1377年，原在此处的兴德寺里，僧人们印出了一部禅宗语录。这部《直指》比古腾堡圣经早七十多年，是现存最古老的金属活字印本。寺址长期被人遗忘，直到1985年出土一面刻有寺名的金鼓才得以确认。仅存的一册原本藏于法国国家图书馆，这里展出的是影印本和复原的活字。看过蜡上刻的字如何变成金属活字之后，请再到旁边的寺院遗址走走。'
  es:
    name: Museo de la Imprenta Antigua de Cheongju
    description: En 1377, los monjes del templo Heungdeoksa, que estaba aquí, imprimieron una antología de enseñanzas zen. Conocida como Jikji, es el libro más antiguo que se conserva hecho con tipos móviles de metal, más de setenta años anterior a la Biblia de Gutenberg. La ubicación del templo se olvidó hasta que en 1985 apareció un gong con su nombre. El único volumen está en la Biblioteca Nacional de Francia; aquí verá facsímiles y tipos reconstruidos. Descubra cómo los caracteres tallados en cera pasan al metal y salga luego a las ruinas.
  pt:
    name: Museu da Imprensa Antiga de Cheongju
    description: Em 1377, os monges do templo Heungdeoksa, que ficava aqui, imprimiram uma coletânea de ensinamentos zen. Conhecida como Jikji, é o mais antigo livro existente feito com tipos móveis de metal, mais de setenta anos anterior à Bíblia de Gutenberg. O local do templo ficou esquecido até que um gongo com seu nome foi desenterrado, em 1985. O único volume está na Biblioteca Nacional da França; aqui você vê fac-símiles e tipos refeitos. Acompanhe como caracteres talhados em cera viram metal e depois visite as ruínas ao lado.
  vi:
    name: Bảo tàng In ấn cổ Cheongju
    description: Năm 1377, các nhà sư chùa Heungdeoksa tại chính nơi này đã in một tuyển tập giáo lý Thiền. Mang tên Jikji, đó là cuốn sách in bằng chữ rời kim loại cổ nhất còn lại, sớm hơn Kinh Thánh Gutenberg trên bảy mươi năm. Vị trí chùa bị lãng quên cho đến khi chiếc chiêng khắc tên chùa được đào thấy năm 1985. Quyển duy nhất hiện ở Thư viện Quốc gia Pháp, nên tại đây trưng bày bản sao và con chữ phục chế. Hãy xem chữ khắc trên sáp biến thành kim loại ra sao, rồi ra thăm nền chùa.
  th:
    name: พิพิธภัณฑ์การพิมพ์โบราณช็องจู
    description: ใน ค.ศ. 1377 พระวัดฮึงด็อกซาซึ่งเคยตั้งอยู่ตรงนี้ได้พิมพ์หนังสือรวมคำสอนเซนชื่อชิกจี นับเป็นหนังสือจากตัวเรียงโลหะที่เก่าแก่ที่สุดที่ยังเหลืออยู่ ก่อนไบเบิลของกูเทนแบร์กกว่าเจ็ดสิบปี ที่ตั้งวัดถูกลืมไปจนขุดพบฆ้องจารึกชื่อวัดใน ค.ศ. 1985 ต้นฉบับเล่มเดียวอยู่ที่หอสมุดแห่งชาติฝรั่งเศส ที่นี่จึงแสดงฉบับจำลองและตัวพิมพ์ที่หล่อขึ้นใหม่ ชมขั้นตอนที่อักษรแกะจากขี้ผึ้งกลายเป็นโลหะ แล้วออกไปดูซากวัดด้านข้าง
  id:
    name: Museum Percetakan Kuno Cheongju
    description: Pada 1377, para biksu Kuil Heungdeoksa di lokasi ini mencetak kumpulan ajaran Zen. Kitab bernama Jikji itu adalah buku cetakan huruf logam lepas tertua yang masih ada, lebih dari tujuh puluh tahun mendahului Alkitab Gutenberg. Letak kuilnya terlupakan sampai sebuah gong bertuliskan namanya tergali pada 1985. Satu-satunya jilid yang tersisa ada di Perpustakaan Nasional Prancis, jadi di sini dipamerkan salinan dan huruf hasil cor ulang. Ikuti proses aksara dari ukiran lilin menjadi logam, lalu kunjungi bekas kuil di sebelahnya.
