id: tour-2733036
region: gangwon
lat: 37.666905
lng: 128.706756
address: 강원특별자치도 평창군 대관령면 올림픽로 220
importance: 2
category: culture
placeType: museum
era: modern
closedWeekdays: [monday]
texts:
  ko:
    name: 평창동계올림픽·패럴림픽 기념관
    description: '2018년 2월 9일 밤, 바로 이 자리에서 우리나라의 첫 동계올림픽이 막을 올렸습니다. 남북 선수들이 한반도기를 앞세워 함께 입장했고 김연아가 성화에 불을 붙였습니다. 오각형 경기장은 처음부터 올림픽과 패럴림픽의 개폐회식만 치르도록 지어져 대부분 철거되었고, 그 터에 기념관이 들어섰습니다. 안에서는 메달과 성화봉을 보고 가상현실로 겨울 종목을 체험할 수 있습니다. 밖에 남아 있는 흰 성화대는 조선의 달항아리를 본뜬 것입니다.'
  en:
    name: PyeongChang Olympic and Paralympic Memorial Hall
    description: Korea's first Winter Olympics opened on this spot on the night of 9 February 2018. Athletes from South and North marched in together under one flag, and the figure skater Kim Yuna lit the flame. The pentagonal stadium was built only for the Olympic and Paralympic ceremonies and then largely dismantled, leaving room for this museum. Inside are medals, torches and winter sports to try in virtual reality. Outside, the white cauldron still stands, its shape borrowed from a Joseon porcelain moon jar.
  ja:
    name: 平昌冬季オリンピック・パラリンピック記念館
    description: '2018年2月9日の夜、まさにこの場所で韓国初の冬季オリンピックが開幕しました。南北の選手が一つの旗のもとで入場し、フィギュアスケートのキム・ヨナが聖火をともしました。五角形の競技場はオリンピックとパラリンピックの開閉会式のためだけに造られて大部分が撤去され、跡地に記念館ができました。館内ではメダルやトーチを見て、仮想現実で冬の競技を体験できます。外に残る白い聖火台は、朝鮮白磁の満月壺をかたどったものです。'
  zh-Hans:
    name: 平昌冬奥会及冬残奥会纪念馆
    description: '2018年2月9日晚，韩国的第一届冬季奥运会就在这里开幕。南北双方运动员在同一面旗帜下入场，花样滑冰选手金妍儿点燃了圣火。五角形的体育场只为冬奥会和冬残奥会的开闭幕式而建，赛后大部分被拆除，原址上设立了纪念馆。馆内可以看到奖牌和火炬，还能通过虚拟现实体验冬季项目。馆外保留的白色圣火台，造型取自朝鲜白瓷月亮罐。'
  es:
    name: Memorial Olímpico y Paralímpico de PyeongChang
    description: Los primeros Juegos Olímpicos de Invierno de Corea se inauguraron aquí la noche del 9 de febrero de 2018. Los atletas del Sur y del Norte desfilaron bajo una misma bandera y la patinadora Kim Yuna encendió la llama. El estadio pentagonal, construido solo para las ceremonias olímpicas y paralímpicas, se desmontó casi por completo y dejó sitio a este museo. Dentro hay medallas, antorchas y deportes de invierno en realidad virtual. Fuera sigue en pie el pebetero blanco, inspirado en las vasijas luna de porcelana de Joseon.
  pt:
    name: Memorial Olímpico e Paralímpico de PyeongChang
    description: Os primeiros Jogos Olímpicos de Inverno da Coreia foram abertos aqui, na noite de 9 de fevereiro de 2018. Atletas do Sul e do Norte desfilaram sob a mesma bandeira, e a patinadora Kim Yuna acendeu a chama. O estádio pentagonal, feito só para as cerimônias olímpicas e paralímpicas, foi quase todo desmontado e deu lugar a este museu. Dentro há medalhas, tochas e esportes de inverno em realidade virtual. Do lado de fora continua a pira branca, inspirada nos vasos-lua de porcelana de Joseon.
  vi:
    name: Nhà kỷ niệm Olympic và Paralympic PyeongChang
    description: Thế vận hội Mùa đông đầu tiên của Hàn Quốc khai mạc ngay tại đây vào tối 9 tháng 2 năm 2018. Vận động viên hai miền cùng diễu hành dưới một lá cờ, và ngôi sao trượt băng Kim Yuna thắp lửa. Sân vận động hình ngũ giác chỉ được xây cho các buổi lễ Olympic và Paralympic, sau đó dỡ gần hết, nhường chỗ cho bảo tàng này. Bên trong có huy chương, đuốc và các môn mùa đông để thử bằng thực tế ảo. Đài lửa trắng bên ngoài mang dáng bình sứ mặt trăng thời Joseon.
  th:
    name: หออนุสรณ์โอลิมปิกและพาราลิมปิกพย็องชัง
    description: โอลิมปิกฤดูหนาวครั้งแรกของเกาหลีเปิดฉากตรงนี้ในคืนวันที่ 9 กุมภาพันธ์ ค.ศ. 2018 นักกีฬาฝ่ายใต้และฝ่ายเหนือเดินเข้าสนามใต้ธงผืนเดียวกัน และนักสเกตลีลาคิมยอนอาเป็นผู้จุดไฟ สนามห้าเหลี่ยมสร้างเพื่อพิธีเปิดปิดโอลิมปิกและพาราลิมปิกเท่านั้น จึงถูกรื้อเกือบหมดและมีพิพิธภัณฑ์นี้มาแทน ภายในมีเหรียญรางวัล คบเพลิง และกีฬาฤดูหนาวให้ลองในโลกเสมือนจริง กระถางคบเพลิงสีขาวด้านนอกได้รูปทรงจากไหพระจันทร์สมัยโชซอน
  id:
    name: Balai Peringatan Olimpiade dan Paralimpiade PyeongChang
    description: Olimpiade Musim Dingin pertama Korea dibuka tepat di sini pada malam 9 Februari 2018. Atlet Selatan dan Utara berbaris di bawah satu bendera, dan peseluncur indah Kim Yuna menyalakan api. Stadion segi limanya dibangun hanya untuk upacara Olimpiade dan Paralimpiade, lalu sebagian besar dibongkar dan digantikan museum ini. Di dalam ada medali, obor, serta olahraga musim dingin dalam realitas virtual. Di luar, kaldron putihnya masih berdiri, dengan bentuk yang meniru guci bulan porselen Joseon.
