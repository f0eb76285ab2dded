id: tour-129534
region: seoul
lat: 37.570501
lng: 126.988608
address: 서울특별시 종로구 종로 99
importance: 2
category: history
placeType: park
designation: historic-site
era: korean-empire
texts:
  ko:
    name: 탑골공원
    description: '1919년 3월 1일, 이 공원의 팔각정에서 독립선언서가 낭독되었습니다. 만세를 외치며 거리로 나선 군중의 행렬은 일제에 맞선 전국적인 운동으로 번졌습니다. 담을 따라 늘어선 부조에는 각 지방의 시위 장면이 새겨져 있습니다. 이곳은 1890년대에 옛 절 원각사 터에 만든 서울 최초의 근대식 공원이기도 합니다. 공원 이름의 유래가 된 15세기의 대리석 십층석탑은 유리 보호각 안에 있습니다. 가까이 다가가면 층마다 새긴 부처와 용, 연꽃이 보입니다.'
  en:
    name: Tapgol Park
    description: On March 1, 1919, Korea's declaration of independence was read aloud at the octagonal pavilion in this park. The crowd poured into the streets, and protests against Japanese rule spread nationwide. Reliefs along the wall show the demonstrations region by region. This was also Seoul's first modern park, laid out in the 1890s on the grounds of the vanished Wongaksa Temple. Its fifteenth-century marble pagoda, ten storeys tall, stands in a glass case. Step close to make out the carved Buddhas, dragons and lotus flowers.
  ja:
    name: タプコル公園
    description: '1919年3月1日、この公園の八角亭で独立宣言書が読み上げられました。群衆は街へ繰り出し、日本の支配に抗議する運動は全国に広がりました。塀沿いに並ぶレリーフには、各地のデモの様子が刻まれています。ここは1890年代に円覚寺の跡地に造られた、ソウル初の近代公園でもあります。15世紀の大理石の十層石塔は、ガラスの覆いの中に立っています。近づいて、彫り込まれた仏や龍、蓮の花を確かめてみてください。'
  zh-Hans:
    name: 塔谷公园
    description: '1919年3月1日，独立宣言在这座公园的八角亭被当众宣读。人群涌上街头，反抗日本统治的示威随即蔓延全国。沿墙排列的浮雕，刻画了各地示威的场面。这里也是首尔第一座近代公园，19世纪90年代建在圆觉寺的旧址上。寺中留下的15世纪大理石十层石塔，如今立在玻璃罩内。走近细看，可以辨认出塔身雕刻的佛像、龙和莲花。'
  es:
    name: Parque Tapgol
    description: El 1 de marzo de 1919 se leyó la declaración de independencia de Corea en el pabellón octogonal de este parque. La multitud salió a las calles y las protestas contra el dominio japonés se extendieron por todo el país. Los relieves del muro muestran las manifestaciones región por región. Fue además el primer parque moderno de Seúl, creado en la década de 1890 donde estuvo el templo Wongaksa. Su pagoda de mármol del siglo quince, de diez pisos, está protegida por cristal. Acérquese para distinguir budas, dragones y lotos tallados.
  pt:
    name: Parque Tapgol
    description: Em primeiro de março de 1919, a declaração de independência da Coreia foi lida no pavilhão octogonal deste parque. A multidão tomou as ruas, e os protestos contra o domínio japonês se espalharam pelo país. Relevos ao longo do muro mostram as manifestações região por região. Este foi também o primeiro parque moderno de Seul, criado na década de 1890 onde ficava o templo Wongaksa. Seu pagode de mármore do século quinze, com dez andares, é protegido por vidro. Chegue perto para distinguir budas, dragões e lótus esculpidos.
  vi:
    name: Công viên Tapgol
    description: Ngày 1 tháng 3 năm 1919, bản tuyên ngôn độc lập được đọc lên tại đình bát giác trong công viên này. Đám đông tràn ra phố, và làn sóng phản đối ách cai trị của Nhật lan khắp cả nước. Những bức phù điêu dọc tường tái hiện cuộc biểu tình ở từng vùng. Đây cũng là công viên hiện đại đầu tiên của Seoul, lập vào thập niên 1890 trên nền chùa Wongaksa xưa. Ngôi tháp cẩm thạch mười tầng từ thế kỷ 15 đứng trong lồng kính. Hãy lại gần để thấy hình Phật, rồng và hoa sen chạm khắc.
  th:
    name: สวนทับกล
    description: วันที่ 1 มีนาคม ค.ศ. 1919 คำประกาศเอกราชของเกาหลีถูกอ่านที่ศาลาแปดเหลี่ยมในสวนนี้ ฝูงชนหลั่งไหลสู่ท้องถนน และการประท้วงการปกครองของญี่ปุ่นก็ลามไปทั่วประเทศ ภาพนูนตามแนวกำแพงแสดงการชุมนุมในแต่ละภูมิภาค ที่นี่ยังเป็นสวนสาธารณะสมัยใหม่แห่งแรกของโซล สร้างในทศวรรษ 1890 บนที่ตั้งเดิมของวัดวอนกักซา เจดีย์หินอ่อนสิบชั้นจากศตวรรษที่ 15 ตั้งอยู่ในครอบกระจก ลองเข้าไปใกล้เพื่อดูลายสลักพระพุทธรูป มังกร และดอกบัว
  id:
    name: Taman Tapgol
    description: Pada 1 Maret 1919, deklarasi kemerdekaan Korea dibacakan di paviliun segi delapan taman ini. Massa turun ke jalan, dan protes terhadap kekuasaan Jepang menyebar ke seluruh negeri. Relief di sepanjang tembok menggambarkan unjuk rasa di tiap daerah. Ini juga taman modern pertama di Seoul, ditata pada 1890-an di bekas lahan Kuil Wongaksa. Pagoda marmer sepuluh tingkat dari abad ke-15 berdiri dalam pelindung kaca. Mendekatlah untuk melihat ukiran Buddha, naga, dan bunga teratai.
