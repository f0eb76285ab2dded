id: tour-125534
region: incheon
lat: 37.631638
lng: 126.482901
address: 인천광역시 강화군 길상면 전등사로 37-41
importance: 3
category: history
placeType: temple
petPolicy: partial
texts:
  ko:
    name: 전등사
    description: 이 절에는 일주문 대신 성문을 지나 들어갑니다. 단군의 세 아들이 쌓았다는 삼랑성 안에 있기 때문입니다. 381년에 창건되었다고 전하며, 조선 시대에는 뒤편 사고에 보관한 왕조실록을 지켰습니다. 1866년 병인양요 때는 양헌수 장군이 이 성에서 프랑스군을 물리쳤습니다. 1621년에 다시 지은 대웅전의 네 귀퉁이를 올려다보면, 벌거벗은 조각상이 쪼그려 앉아 지붕을 받치고 있습니다. 돈을 가지고 달아난 연인을 목수가 새겨 넣었다는 전설이 전합니다.
  en:
    name: Jeondeungsa Temple
    description: You enter this temple through a fortress gate, for it lies inside Samnangseong, a wall that legend credits to the three sons of Korea's founder, Dangun. Traditionally dated to 381, Jeondeungsa later guarded an archive of the Joseon royal annals. In 1866, General Yang Heon-su repelled French troops at these walls. Look up at the corners of the main hall, rebuilt in 1621, where naked figures crouch beneath the roof. The carpenter, people say, carved the lover who ran away with his money.
  ja:
    name: 伝灯寺
    description: この寺へは、山門ではなく城門をくぐって入ります。建国神話の檀君の三人の息子が築いたとされる三郎城の中にあるからです。381年の創建と伝わり、後には朝鮮王朝実録を納めた書庫を守りました。1866年には、梁憲洙将軍がこの城でフランス軍を退けています。1621年に再建された本堂の四隅を見上げると、裸の像がしゃがんで屋根を支えています。お金を持って逃げた恋人を、大工が彫り込んだという言い伝えがあります。
  zh-Hans:
    name: 传灯寺
    description: 进这座寺院要穿过城门，因为它坐落在三郎城内，相传城墙是建国始祖檀君的三个儿子所筑。传灯寺据说创建于381年，后来负责守护收藏朝鲜王朝实录的史库。1866年，梁宪洙将军曾在这座城击退法军。请抬头看看1621年重建的大雄殿，四个檐角下各有一个裸身的雕像蹲着托住屋顶。传说那是木匠刻下的负心恋人，她卷走了他的钱财。
  es:
    name: Templo Jeondeungsa
    description: 'A este templo se entra por la puerta de una fortaleza, pues está dentro de Samnangseong, muralla que la leyenda atribuye a los tres hijos de Dangun, fundador de Corea. Fechado por la tradición en 381, Jeondeungsa custodió más tarde un archivo de los anales de Joseon. En 1866, el general Yang Heon-su rechazó aquí a las tropas francesas. Mire las esquinas del pabellón principal, reconstruido en 1621: unas figuras desnudas sostienen el tejado en cuclillas. Cuentan que el carpintero talló a la amante que huyó con su dinero.'
  pt:
    name: Templo Jeondeungsa
    description: 'Entra-se neste templo pelo portão de uma fortaleza, pois ele fica dentro de Samnangseong, muralha que a lenda atribui aos três filhos de Dangun, fundador da Coreia. Datado pela tradição de 381, Jeondeungsa guardou mais tarde um arquivo dos anais de Joseon. Em 1866, o general Yang Heon-su repeliu aqui as tropas francesas. Olhe para os cantos do salão principal, reconstruído em 1621: figuras nuas, agachadas, sustentam o telhado. Conta-se que o carpinteiro esculpiu a amante que fugiu com seu dinheiro.'
  vi:
    name: Chùa Jeondeungsa
    description: Bạn vào chùa qua một cổng thành, vì chùa nằm trong Samnangseong, tòa thành tương truyền do ba con trai của quốc tổ Dangun đắp nên. Được cho là lập năm 381, Jeondeungsa về sau trông giữ kho sử chứa bộ thực lục triều Joseon. Năm 1866, tướng Yang Heon-su đẩy lui quân Pháp tại thành này. Hãy ngước nhìn bốn góc chính điện dựng lại năm 1621, nơi những hình người khỏa thân ngồi xổm đỡ mái. Người ta kể rằng bác thợ mộc đã tạc chính người tình ôm tiền của mình bỏ trốn.
  th:
    name: วัดชอนดึงซา
    description: การเข้าวัดนี้ต้องลอดประตูป้อม เพราะวัดอยู่ภายในกำแพงซัมนังซอง ซึ่งตำนานว่าโอรสสามองค์ของทันกุนผู้ก่อตั้งชาติเป็นผู้สร้าง เล่ากันว่าวัดตั้งขึ้นใน ค.ศ. 381 และต่อมาทำหน้าที่รักษาหอเก็บพงศาวดารโชซอน ใน ค.ศ. 1866 แม่ทัพยังฮอนซูขับไล่ทหารฝรั่งเศสที่กำแพงนี้ ลองเงยดูมุมทั้งสี่ของวิหารหลักที่สร้างใหม่ใน ค.ศ. 1621 จะเห็นรูปคนเปลือยนั่งยองแบกหลังคา ว่ากันว่าช่างไม้สลักรูปคนรักที่หอบเงินของเขาหนีไป
  id:
    name: Kuil Jeondeungsa
    description: Anda memasuki kuil ini lewat gerbang benteng, sebab letaknya di dalam Samnangseong, tembok yang menurut legenda dibangun tiga putra Dangun, pendiri Korea. Konon berdiri pada 381, Jeondeungsa kemudian menjaga arsip babad kerajaan Joseon. Pada 1866, Jenderal Yang Heon-su memukul mundur pasukan Prancis di tembok ini. Tengoklah sudut-sudut balai utama yang dibangun ulang pada 1621, tempat sosok tanpa busana berjongkok menyangga atap. Kata orang, si tukang kayu memahat kekasih yang kabur membawa uangnya.
