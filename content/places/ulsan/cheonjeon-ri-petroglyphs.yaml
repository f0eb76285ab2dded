id: tour-128191
region: ulsan
lat: 35.6143
lng: 129.1752
address: 울산광역시 울주군 두동면 천전리
importance: 2
category: history
placeType: historic-site
designation: national-treasure
era: prehistoric
worldHeritageId: 1740
texts:
  ko:
    name: 천전리 명문과 암각화
    description: 앞으로 비스듬히 기운 이 바위는 수천 년에 걸쳐 쓴 방명록과 같습니다. 위쪽에는 선사 시대 사람들이 쪼아 새긴 사슴과 동심원, 마름모가 있는데 그 뜻은 아직 풀리지 않았습니다. 아래쪽에는 신라 사람들이 날카로운 도구로 배와 용, 말 탄 행렬을 긋고 800자가 넘는 글을 남겼습니다. 6세기에 왕족이 이 골짜기에 놀러 온 일도 적혀 있습니다. 하류의 반구대 암각화와 함께 세계유산이며, 개울 건너 너럭바위에는 공룡 발자국까지 남아 있습니다.
  en:
    name: Cheonjeon-ri Inscriptions and Petroglyphs
    description: This forward-leaning rock is a visitors' book kept for thousands of years. Across the upper part, prehistoric people pecked deer, concentric circles and diamonds whose meaning is still unknown. Lower down, people of Silla used sharp tools to scratch boats, dragons and processions of riders, along with more than eight hundred written characters. Some record royal outings to this valley in the sixth century. The rock shares its World Heritage listing with the Bangudae carvings downstream. Across the water, much earlier visitors left dinosaur footprints.
  ja:
    name: 川前里の銘文と岩刻画
    description: 前へ傾いたこの岩は、数千年にわたって書き継がれた芳名帳のようなものです。上部には先史時代の人々が打ち刻んだ鹿や同心円、ひし形があり、その意味はまだ分かっていません。下部には新羅の人々が鋭い道具で舟や龍、騎馬の行列を描き、800字を超える文字を残しました。6世紀に王族がこの谷へ遊びに来たことも記されています。下流の盤亀台岩刻画とともに世界遺産で、対岸の岩には恐竜の足跡まで残っています。
  zh-Hans:
    name: 川前里铭文与岩刻画
    description: 这块向前倾斜的岩石，就像一本写了数千年的留言簿。上部是史前人类凿出的鹿、同心圆和菱形，含义至今成谜。下部是新罗人用利器刻画的船、龙和骑马队列，还有八百多个汉字，其中记有6世纪王族到这条山谷游玩的事。它与下游的盘龟台岩刻画一同列入世界遗产。溪流对岸的岩石上，还留着更早的访客的痕迹，那是恐龙的脚印。
  es:
    name: Inscripciones y petroglifos de Cheonjeon-ri
    description: 'Esta roca inclinada es un libro de visitas escrito durante milenios. En la parte alta, gentes prehistóricas picaron ciervos, círculos concéntricos y rombos de significado aún desconocido. Más abajo, los habitantes de Silla trazaron con puntas afiladas barcos, dragones y cortejos de jinetes, además de más de ochocientos caracteres. Algunos relatan excursiones de la realeza a este valle en el siglo sexto. La roca comparte el título de Patrimonio Mundial con los grabados de Bangudae, río abajo. En la otra orilla quedan huellas de visitantes muy anteriores: los dinosaurios.'
  pt:
    name: Inscrições e Petróglifos de Cheonjeon-ri
    description: 'Esta rocha inclinada é um livro de visitas escrito ao longo de milênios. Na parte de cima, povos pré-históricos picotaram cervos, círculos concêntricos e losangos de significado ainda desconhecido. Mais abaixo, a gente de Silla riscou com pontas afiadas barcos, dragões e cortejos de cavaleiros, além de mais de oitocentos caracteres. Alguns relatam passeios da realeza a este vale no século sexto. A rocha divide o título de Patrimônio Mundial com as gravuras de Bangudae, rio abaixo. Na outra margem há pegadas de visitantes bem mais antigos: os dinossauros.'
  vi:
    name: Minh văn và tranh khắc đá Cheonjeon-ri
    description: 'Tảng đá nghiêng về phía trước này giống cuốn sổ lưu bút được viết suốt hàng nghìn năm. Phần trên là hươu, vòng tròn đồng tâm và hình thoi do người tiền sử đục, đến nay chưa rõ ý nghĩa. Phía dưới, người Silla dùng mũi nhọn vạch thuyền, rồng, đoàn người cưỡi ngựa cùng hơn tám trăm chữ Hán, có đoạn kể chuyện vương thất du ngoạn thung lũng vào thế kỷ 6. Nơi đây là Di sản Thế giới cùng với Bangudae ở hạ lưu. Bên kia suối còn dấu chân của những vị khách xưa hơn nhiều: khủng long.'
  th:
    name: จารึกและภาพสลักหินชอนจอนรี
    description: ผาหินที่เอนมาข้างหน้านี้เป็นเหมือนสมุดเยี่ยมที่เขียนต่อกันหลายพันปี ส่วนบนมีรูปกวาง วงกลมซ้อน และข้าวหลามตัดที่คนก่อนประวัติศาสตร์ตอกไว้ ซึ่งยังไม่รู้ความหมาย ส่วนล่างชาวชิลลาใช้ของแหลมขีดรูปเรือ มังกร และขบวนม้า พร้อมอักษรกว่าแปดร้อยตัว บางตอนเล่าว่าเชื้อพระวงศ์มาเที่ยวหุบเขานี้ในศตวรรษที่ 6 ที่นี่เป็นมรดกโลกร่วมกับพันกูแดทางปลายน้ำ อีกฝั่งลำธารยังมีรอยเท้าของผู้มาเยือนรุ่นเก่ากว่ามาก คือไดโนเสาร์
  id:
    name: Prasasti dan Petroglif Cheonjeon-ri
    description: 'Batu yang condong ke depan ini ibarat buku tamu yang diisi selama ribuan tahun. Di bagian atas, manusia prasejarah memahat rusa, lingkaran sepusat, dan belah ketupat yang maknanya belum diketahui. Di bawahnya, orang Silla menggoreskan perahu, naga, dan iringan penunggang kuda, beserta lebih dari delapan ratus aksara. Sebagian mencatat tamasya keluarga raja ke lembah ini pada abad keenam. Batu ini menjadi Warisan Dunia bersama Bangudae di hilir. Di seberang sungai ada jejak tamu yang jauh lebih tua: dinosaurus.'
