id: tour-2680226
region: gangwon
lat: 37.630266
lng: 128.675485
address: 강원특별자치도 평창군 대관령면 올림픽로 715
importance: 3
category: nature
placeType: mountain
isTop100: true
texts:
  ko:
    name: 발왕산 케이블카와 천년주목숲길
    description: 해발 1,458미터의 발왕산은 등산화 없이도 오를 수 있는 높은 산입니다. 용평리조트에서 케이블카를 타면 2018년 올림픽 알파인 경기가 열린 산비탈 위로 약 18분 만에 정상부에 닿습니다. 스카이워크에서는 겹겹의 산줄기가, 맑은 날에는 동해까지 보입니다. 이어지는 완만한 나무 길에서는 살아 천 년, 죽어 천 년을 간다는 주목을 만납니다. 속이 텅 빈 채로도 푸른 잎을 내는 붉은 줄기를 살펴보시기 바랍니다. 겨울에는 가지마다 하얀 상고대가 핍니다.
  en:
    name: Balwangsan Cable Car and Ancient Yew Trail
    description: At 1,458 metres, Balwangsan is a high mountain you can visit without hiking boots. The cable car from Yongpyong Resort takes about eighteen minutes, climbing the mountain that hosted Olympic alpine races in 2018. From the skywalk, ridges roll away toward the sea, visible on clear days. A gentle boardwalk then winds among yews, trees said to last a thousand years alive and a thousand more dead. Notice the hollow red trunks that still put out green needles. In winter, rime turns every branch white.
  ja:
    name: 発王山ケーブルカーと千年イチイの森の道
    description: 標高1,458メートルの発王山は、登山靴がなくても訪ねられる高山です。龍平リゾートからゴンドラに乗ると、2018年の五輪でアルペン競技が行われた山を約十八分で上ります。スカイウォークからは幾重もの山並みが、晴れた日には海まで見えます。続く緩やかな木道では、生きて千年、死んで千年といわれるイチイに出会えます。中が空洞になっても緑の葉をつける赤い幹をご覧ください。冬には枝という枝が樹氷で白くなります。
  zh-Hans:
    name: 发王山缆车与千年红豆杉林道
    description: 海拔1458米的发王山，是一座不穿登山鞋也能上去的高山。从龙平度假村乘缆车约十八分钟，就能登上这座举办过2018年冬奥会高山滑雪比赛的山峰。站在天空步道上，群山层层远去，晴天还能望见大海。平缓的木栈道穿行在红豆杉之间，人们说这种树活着一千年，死后还能再立一千年。请留意那些已经中空却仍长出绿叶的红色树干。冬天，枝头会挂满洁白的雾凇。
  es:
    name: Teleférico de Balwangsan y Sendero de los Tejos Milenarios
    description: Con 1458 metros, Balwangsan es una alta montaña que se visita sin botas. El teleférico de la estación de Yongpyong sube en unos dieciocho minutos por el monte que acogió pruebas olímpicas de esquí alpino en 2018. Desde el mirador, las sierras se suceden hasta el mar, visible en días claros. Una pasarela suave serpentea luego entre tejos, de los que se dice que duran mil años vivos y otros mil muertos. Fíjese en los troncos rojizos y huecos que aún echan hojas. En invierno, la escarcha blanquea cada rama.
  pt:
    name: Teleférico de Balwangsan e Trilha dos Teixos Milenares
    description: Com 1.458 metros, Balwangsan é uma montanha alta que se visita sem botas. O teleférico da estação de Yongpyong sobe em cerca de dezoito minutos o monte que recebeu provas olímpicas de esqui alpino em 2018. Do mirante, as serras se sucedem até o mar, visível em dias claros. Uma passarela suave serpenteia depois entre teixos, árvores que, dizem, duram mil anos vivas e mais mil mortas. Repare nos troncos avermelhados e ocos que ainda dão folhas. No inverno, o gelo branqueia cada galho.
  vi:
    name: Cáp treo Balwangsan và đường rừng thanh tùng nghìn năm
    description: Cao 1.458 mét, Balwangsan là ngọn núi bạn có thể lên mà không cần giày leo núi. Cáp treo từ khu nghỉ dưỡng Yongpyong mất khoảng mười tám phút để lên ngọn núi từng tổ chức môn trượt tuyết đổ đèo Olympic 2018. Từ đài ngắm cảnh, núi nối núi trải ra, ngày quang còn thấy biển. Lối gỗ thoai thoải dẫn qua những cây thanh tùng được ví là sống nghìn năm, chết còn đứng nghìn năm. Hãy để ý các thân cây đỏ đã rỗng mà vẫn ra lá. Mùa đông, sương giá phủ trắng từng cành.
  th:
    name: กระเช้าพัลวังซานและเส้นทางป่าสนยิวพันปี
    description: พัลวังซานสูง 1,458 เมตร แต่ขึ้นได้โดยไม่ต้องมีรองเท้าปีนเขา กระเช้าจากยงพย็องรีสอร์ตใช้เวลาราวสิบแปดนาที ไต่ภูเขาที่เคยจัดแข่งสกีอัลไพน์ในโอลิมปิก ค.ศ. 2018 จากสกายวอล์กจะเห็นทิวเขาซ้อนกัน และเห็นถึงทะเลในวันฟ้าใส ทางไม้ลาดน้อยพาเดินผ่านต้นยิว ซึ่งว่ากันว่ามีชีวิตพันปีและยืนต้นต่ออีกพันปี สังเกตลำต้นสีแดงที่กลวงแล้วแต่ยังแตกใบเขียว ในฤดูหนาวน้ำค้างแข็งจะเกาะขาวทุกกิ่ง
  id:
    name: Kereta Gantung Balwangsan dan Jalur Cemara Seribu Tahun
    description: Dengan tinggi 1.458 meter, Balwangsan bisa dikunjungi tanpa sepatu gunung. Kereta gantung dari Resor Yongpyong memerlukan sekitar delapan belas menit untuk mendaki gunung tempat lomba ski alpen Olimpiade 2018 ini. Dari anjungan, barisan gunung membentang ke laut, yang tampak saat cerah. Jalur kayu yang landai lalu berkelok di antara cemara taksus, yang konon hidup seribu tahun dan tetap tegak seribu tahun setelah mati. Perhatikan batang merah berongga yang masih berdaun hijau. Pada musim dingin, embun beku memutihkan setiap dahan.
