id: tour-128758
region: gangwon
lat: 37.803406
lng: 128.91021
address: 강원특별자치도 강릉시 창해로 514
importance: 3
category: nature
placeType: beach
petPolicy: partial
texts:
  ko:
    name: 경포해수욕장
    description: '1.8킬로미터에 이르는 이 백사장은 바다와 호수 사이에 놓여 있습니다. 파도가 실어 온 모래가 만의 입구를 막으면서 뒤편에 경포호가 생겼습니다. 옛 풍류객들은 이곳에 달이 다섯 개 뜬다고 했습니다. 하늘과 바다, 호수와 술잔, 그리고 마주 앉은 이의 눈동자에 하나씩입니다. 여름에는 피서객으로, 새해 첫날에는 해맞이 인파로 붐빕니다. 바닷바람이 셀 때는 솔숲으로 들어가 걷거나, 자전거를 빌려 호수를 한 바퀴 돌아 보시기 바랍니다.'
  en:
    name: Gyeongpo Beach
    description: "These 1.8 kilometres of pale sand lie between the sea and a lake. Waves piled the sand across the mouth of a bay, leaving Gyeongpo Lagoon behind it. Poets liked to count five moons here: in the sky, the sea, the lake, the wine cup and a companion's eyes. Swimmers crowd the shore in summer, and sunrise watchers on New Year's morning. When the wind picks up, step into the sheltering pines, or rent a bicycle and circle the lake."
  ja:
    name: 鏡浦海水浴場
    description: '1.8キロメートルにわたるこの砂浜は、海と湖の間にあります。波が運んだ砂が入り江の口をふさぎ、背後に鏡浦湖ができました。昔の風流人は、ここには月が五つ昇ると言いました。空と海、湖と杯、そして向かい合う人の瞳に一つずつです。夏は海水浴客で、元日は初日の出を待つ人でにぎわいます。海風が強いときは松林の中を歩くか、自転車を借りて湖を一周してみてください。'
  zh-Hans:
    name: 镜浦海水浴场
    description: 这片长1.8公里的白沙滩夹在大海与湖泊之间。海浪带来的沙子堵住湾口，身后便形成了镜浦湖。从前的文人说这里有五个月亮，分别在天上、海上、湖中、酒杯里，以及对坐之人的眼眸中。夏天海边满是戏水的游客，元旦清晨则挤满看日出的人。海风大的时候，不妨走进松林，或者租一辆自行车绕湖一周。
  es:
    name: Playa de Gyeongpo
    description: 'Estos 1,8 kilómetros de arena clara se extienden entre el mar y un lago. Las olas cerraron con arena la boca de una bahía y dejaron detrás la laguna de Gyeongpo. Los poetas contaban aquí cinco lunas: en el cielo, el mar, el lago, la copa de vino y los ojos de quien los acompañaba. En verano la orilla se llena de bañistas, y en Año Nuevo, de gente que espera el amanecer. Si arrecia el viento, resguárdese en el pinar o alquile una bicicleta y rodee el lago.'
  pt:
    name: Praia de Gyeongpo
    description: 'Esta faixa de 1,8 quilômetro de areia clara fica entre o mar e um lago. As ondas fecharam com areia a boca de uma baía e deixaram atrás a lagoa de Gyeongpo. Os poetas contavam aqui cinco luas: no céu, no mar, no lago, na taça de vinho e nos olhos de quem os acompanhava. No verão, a orla se enche de banhistas; no Ano-Novo, de gente à espera do nascer do sol. Se o vento apertar, abrigue-se no pinhal ou alugue uma bicicleta e contorne o lago.'
  vi:
    name: Bãi biển Gyeongpo
    description: 'Dải cát trắng dài 1,8 kilômét này nằm giữa biển và hồ. Sóng bồi cát chắn ngang cửa vịnh, để lại đầm Gyeongpo phía sau. Thi nhân xưa bảo nơi đây có năm vầng trăng: trên trời, trên biển, dưới hồ, trong chén rượu và trong mắt người đối diện. Mùa hè bãi đông người tắm, còn sáng đầu năm lại kín người đón bình minh. Khi gió mạnh, bạn hãy vào rừng thông dạo bước, hoặc thuê xe đạp đi một vòng quanh hồ.'
  th:
    name: หาดคย็องโพ
    description: หาดทรายขาวยาว 1.8 กิโลเมตรนี้อยู่ระหว่างทะเลกับทะเลสาบ คลื่นพัดทรายมาปิดปากอ่าวจนเกิดทะเลสาบคย็องโพทางด้านหลัง กวีโบราณกล่าวว่าที่นี่มีดวงจันทร์ห้าดวง คือบนฟ้า ในทะเล ในทะเลสาบ ในจอกสุรา และในดวงตาของคนที่นั่งด้วยกัน ฤดูร้อนหาดแน่นด้วยคนเล่นน้ำ ส่วนเช้าวันปีใหม่เต็มไปด้วยผู้รอชมอาทิตย์ขึ้น หากลมแรง ลองหลบเข้าไปเดินในป่าสน หรือเช่าจักรยานปั่นรอบทะเลสาบ
  id:
    name: Pantai Gyeongpo
    description: 'Hamparan pasir putih sepanjang 1,8 kilometer ini terletak di antara laut dan danau. Ombak menimbun pasir hingga menutup mulut teluk dan menyisakan Laguna Gyeongpo di belakangnya. Para penyair dahulu menghitung lima bulan di sini: di langit, di laut, di danau, di cawan arak, dan di mata teman minum. Pantainya ramai perenang pada musim panas dan penanti fajar pada pagi Tahun Baru. Saat angin menguat, berteduhlah di hutan pinus, atau sewa sepeda dan kelilingi danau.'
