id: tour-577623
region: chungnam
lat: 35.994029
lng: 126.602436
address: 충청남도 서천군 장항읍 유부도길
importance: 2
category: nature
placeType: wetland
worldHeritageId: 1591
texts:
  ko:
    name: 유부도와 서천갯벌
    description: 금강이 바다와 만나는 어귀의 작은 섬이지만, 썰물이 되면 섬보다 훨씬 넓은 갯벌이 드러납니다. 2021년 세계유산이 된 한국의 갯벌 가운데 한 곳입니다. 호주와 시베리아를 오가는 도요새를 비롯해 100종이 넘는 철새가 여기서 먹이를 먹고 쉬어 갑니다. 밀물에 밀려 새들이 물가로 다가올 때가 관찰하기 좋으며, 겨울에는 붉은 부리의 검은머리물떼새 무리가 눈에 띕니다. 배편과 물때를 미리 확인하고, 새가 날아오르지 않도록 멀리서 지켜보시기 바랍니다.
  en:
    name: Yubudo Island and Seocheon Tidal Flat
    description: Yubudo is a small island at the mouth of the Geumgang River, but low tide uncovers flats many times its size. They belong to Getbol, the Korean tidal flats inscribed as World Heritage in 2021. More than a hundred migratory species feed and rest here, including sandpipers travelling between Australia and Siberia. Watch as the rising tide pushes the birds toward shore, and in winter look for flocks of red-billed oystercatchers. Arrange your boat and check the tides beforehand, and keep far enough away that the birds stay settled.
  ja:
    name: 有父島と舒川干潟
    description: 錦江の河口にある小さな島ですが、潮が引くと島よりはるかに広い干潟が現れます。2021年に世界遺産となった韓国の干潟の一つです。オーストラリアとシベリアを行き来するシギをはじめ、百種を超える渡り鳥がここで餌をとり、羽を休めます。満ち潮に押されて鳥が岸へ近づくころが観察の好機で、冬には赤いくちばしのミヤコドリの群れが目を引きます。船と潮の時刻を事前に確かめ、鳥を飛び立たせないよう遠くから見守ってください。
  zh-Hans:
    name: 有父岛与舒川滩涂
    description: 有父岛是锦江入海口的一座小岛，退潮时却会露出比岛大许多倍的滩涂。这里是2021年列入世界遗产的韩国滩涂之一。一百多种候鸟在此觅食歇脚，其中有往返于澳大利亚和西伯利亚的鹬类。涨潮把鸟群推向岸边时最适合观察，冬天还能看到成群的红嘴蛎鹬。请事先确认船只和潮汐，并保持距离，不要惊飞鸟群。
  es:
    name: Isla Yubudo y Llanura Mareal de Seocheon
    description: Yubudo es una isla pequeña en la desembocadura del Geumgang, pero la bajamar descubre llanuras mucho mayores que ella. Forman parte de Getbol, las marismas coreanas declaradas Patrimonio Mundial en 2021. Más de cien especies migratorias comen y descansan aquí, entre ellas correlimos que viajan entre Australia y Siberia. Observe cuando la marea creciente empuja a las aves hacia la orilla y, en invierno, busque bandadas de ostreros de pico rojo. Concierte la barca, consulte las mareas y guarde distancia para no espantarlas.
  pt:
    name: Ilha Yubudo e Planície de Maré de Seocheon
    description: Yubudo é uma ilha pequena na foz do rio Geumgang, mas a maré baixa revela planícies muito maiores que ela. Elas integram o Getbol, as planícies de maré coreanas declaradas Patrimônio Mundial em 2021. Mais de cem espécies migratórias comem e descansam aqui, incluindo maçaricos que viajam entre a Austrália e a Sibéria. Observe quando a maré enchente empurra as aves para a margem e, no inverno, procure bandos de ostraceiros de bico vermelho. Combine o barco, consulte as marés e mantenha distância para não espantá-las.
  vi:
    name: Đảo Yubudo và bãi triều Seocheon
    description: Yubudo là đảo nhỏ ở cửa sông Geumgang, nhưng khi nước ròng lại lộ ra bãi triều rộng gấp nhiều lần. Nơi đây thuộc Getbol, các bãi triều Hàn Quốc được công nhận Di sản Thế giới năm 2021. Hơn một trăm loài chim di cư đến kiếm ăn và nghỉ chân, trong đó có chim rẽ bay giữa Úc và Siberia. Lúc triều lên đẩy chim vào gần bờ là dễ ngắm nhất, còn mùa đông có đàn chim mò sò mỏ đỏ. Hãy đặt thuyền, xem trước con nước và đứng xa để chim không hoảng sợ.
  th:
    name: เกาะยูบูโดและหาดเลนซอชอน
    description: ยูบูโดเป็นเกาะเล็กที่ปากแม่น้ำคึมกัง แต่ยามน้ำลงจะเผยหาดเลนกว้างกว่าเกาะหลายเท่า ที่นี่เป็นส่วนหนึ่งของหาดเลนเกาหลีซึ่งเป็นมรดกโลกเมื่อ ค.ศ. 2021 นกอพยพกว่าร้อยชนิดแวะหากินและพักแรง รวมถึงนกชายเลนที่บินระหว่างออสเตรเลียกับไซบีเรีย ช่วงน้ำขึ้นที่นกขยับเข้าใกล้ฝั่งเหมาะแก่การชมที่สุด และในฤดูหนาวจะเห็นฝูงนกกินหอยปากแดง ควรนัดเรือและตรวจเวลาน้ำล่วงหน้า และอยู่ห่างพอไม่ให้นกตื่น
  id:
    name: Pulau Yubudo dan Dataran Pasang Surut Seocheon
    description: Yubudo hanyalah pulau kecil di muara Sungai Geumgang, tetapi air surut menyingkap dataran lumpur yang berkali lipat luasnya. Kawasan ini bagian dari Getbol, dataran pasang surut Korea yang menjadi Warisan Dunia pada 2021. Lebih dari seratus jenis burung migran makan dan beristirahat di sini, termasuk kedidi yang terbang antara Australia dan Siberia. Amatilah saat air pasang mendorong burung ke tepi, dan pada musim dingin carilah kawanan kedidir berparuh merah. Pesan perahu, periksa jadwal pasang, dan jaga jarak agar burung tidak terusik.
