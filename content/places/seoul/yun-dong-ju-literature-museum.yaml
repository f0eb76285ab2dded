id: tour-2739477
region: seoul
lat: 37.592127
lng: 126.96715
address: 서울특별시 종로구 창의문로 119
importance: 2
category: culture
placeType: museum
closedWeekdays: [monday]
texts:
  ko:
    name: 윤동주문학관
    description: 버려진 수도 가압장이 2012년 시인의 집으로 바뀌었습니다. 윤동주는 대학 시절 이 아래 동네에서 하숙하며 인왕산을 자주 올랐고, 그 무렵 가장 사랑받는 시들을 썼습니다. 일본 유학 중 독립운동 혐의로 체포된 그는 1945년 스물일곱의 나이로 옥중에서 숨졌고, 시집은 그 뒤에야 나왔습니다. 원고가 놓인 전시실을 지나면 옛 물탱크 두 곳이 이어집니다. 하나는 지붕을 걷어 하늘을 담았고, 다른 하나는 감방처럼 어둡게 남겨 두었습니다.
  en:
    name: Yun Dong-ju Literature Museum
    description: An abandoned water pumping station became a poet's house in 2012. As a student, Yun Dong-ju lodged in the neighbourhood below and often climbed Inwangsan, writing some of Korea's best-loved poems in those years. Arrested in Japan for alleged independence activity, he died in prison in 1945, aged twenty-seven, before his book appeared. Beyond the room of manuscripts you enter two old water tanks. One has lost its roof and frames the sky, while the other remains as dark as a cell.
  ja:
    name: 尹東柱文学館
    description: 使われなくなった水道の加圧場が、2012年に詩人の家に生まれ変わりました。尹東柱は学生時代にふもとの町に下宿して仁王山によく登り、そのころ今も愛される詩を書きました。日本留学中に独立運動の疑いで逮捕され、1945年に二十七歳で獄死し、詩集が世に出たのはその後です。原稿の並ぶ展示室の先には、かつての貯水槽が二つ続きます。一つは屋根を外して空を切り取り、もう一つは独房のように暗いまま残されています。
  zh-Hans:
    name: 尹东柱文学馆
    description: 一座废弃的自来水加压站在2012年变成了诗人之家。尹东柱求学时寄宿在山下的街区，常登仁王山，那几年写下了多首深受韩国人喜爱的诗。他留学日本期间因涉嫌从事独立运动被捕，1945年死于狱中，年仅二十七岁，诗集在身后才得以出版。穿过陈列手稿的展厅，便是两座旧水箱：一座拆去顶盖，框出一方天空；另一座依旧幽暗，宛如牢房。
  es:
    name: Museo Literario Yun Dong-ju
    description: Una estación de bombeo abandonada se convirtió en 2012 en la casa de un poeta. De estudiante, Yun Dong-ju se hospedaba en el barrio de abajo y subía a menudo al Inwangsan; entonces escribió algunos de los poemas más queridos de Corea. Detenido en Japón por presunta actividad independentista, murió en prisión en 1945, a los veintisiete años, antes de ver publicado su libro. Tras la sala de manuscritos hay dos antiguos depósitos de agua. Uno, sin techo, enmarca el cielo; el otro sigue oscuro como una celda.
  pt:
    name: Museu Literário Yun Dong-ju
    description: Uma estação de bombeamento abandonada virou a casa de um poeta em 2012. Quando estudante, Yun Dong-ju morava numa pensão do bairro abaixo e costumava subir o Inwangsan; nessa época escreveu alguns dos poemas mais amados da Coreia. Preso no Japão por suposta atividade independentista, morreu no cárcere em 1945, aos vinte e sete anos, antes de ver seu livro publicado. Depois da sala de manuscritos há dois antigos reservatórios. Um, sem teto, emoldura o céu; o outro continua escuro como uma cela.
  vi:
    name: Bảo tàng văn học Yun Dong-ju
    description: Năm 2012, một trạm bơm nước bỏ hoang trở thành ngôi nhà của thi sĩ. Thời sinh viên, Yun Dong-ju trọ ở khu phố bên dưới, thường leo núi Inwangsan và viết nên những bài thơ được người Hàn yêu mến nhất. Bị bắt ở Nhật vì nghi hoạt động độc lập, ông mất trong tù năm 1945 ở tuổi hai mươi bảy, khi tập thơ chưa ra đời. Qua phòng bản thảo là hai bể nước cũ. Một bể được dỡ mái để đóng khung bầu trời, bể kia vẫn tối như phòng giam.
  th:
    name: พิพิธภัณฑ์วรรณกรรมยุนดงจู
    description: สถานีสูบน้ำร้างกลายเป็นบ้านของกวีใน ค.ศ. 2012 สมัยเป็นนักศึกษา ยุนดงจูพักอยู่ในย่านด้านล่างและมักขึ้นเขาอินวังซัน ช่วงนั้นเองที่เขาเขียนบทกวีซึ่งชาวเกาหลีรักที่สุดหลายบท เขาถูกจับในญี่ปุ่นด้วยข้อหาเคลื่อนไหวเพื่อเอกราช และเสียชีวิตในคุกเมื่อ ค.ศ. 1945 ขณะอายุยี่สิบเจ็ดปี ก่อนที่หนังสือจะได้ตีพิมพ์ ถัดจากห้องต้นฉบับคือถังเก็บน้ำเก่าสองถัง ถังหนึ่งเปิดหลังคาให้เห็นท้องฟ้า อีกถังยังมืดราวห้องขัง
  id:
    name: Museum Sastra Yun Dong-ju
    description: Sebuah stasiun pompa air yang telantar menjadi rumah penyair pada 2012. Semasa kuliah, Yun Dong-ju indekos di kampung di bawah sana dan sering mendaki Inwangsan; pada masa itulah ia menulis sejumlah puisi yang paling dicintai di Korea. Ditangkap di Jepang atas tuduhan kegiatan kemerdekaan, ia meninggal di penjara pada 1945 dalam usia dua puluh tujuh, sebelum bukunya terbit. Selepas ruang naskah ada dua tangki air tua. Yang satu tak beratap dan membingkai langit, sedangkan yang lain tetap gelap seperti sel.
