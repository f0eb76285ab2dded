id: tour-125973
region: chungbuk
lat: 36.826
lng: 127.4934
address: 충청북도 진천군 문백면 구산동리
importance: 2
category: history
placeType: historic-site
designation: provincial-heritage
era: goryeo
petPolicy: allowed
texts:
  ko:
    name: 진천 농다리
    description: 붉은 돌을 물고기 비늘처럼 포개 쌓은 이 다리는 고려 초에 임 장군이 놓았다고 전합니다. 석회를 전혀 바르지 않았는데도 수많은 장마를 견뎠습니다. 돌 틈으로 물이 빠져나가고, 큰물이 지면 낮은 다리 위로 그냥 넘어가기 때문입니다. 약 94미터를 건너는 동안 두툼한 교각 사이에 걸친 스물여덟 칸의 돌판을 세어 보시기 바랍니다. 건너편 언덕의 정자에서 내려다보면 커다란 지네가 물을 건너는 듯하고, 고개를 넘으면 초평저수지의 물가 길이 이어집니다.
  en:
    name: Nongdari Stone Bridge
    description: Built of reddish stones overlapped like fish scales, this bridge is attributed to a General Im of the early Goryeo period. It has no mortar, yet it has withstood centuries of monsoons, because water slips through the gaps and floods simply pass over the top. As you cross its nearly 94 metres, count the twenty-eight spans between the thick piers. From the pavilion on the far hill, it looks like a giant centipede fording the stream. Over the rise, a boardwalk continues along Chopyeong Reservoir.
  ja:
    name: 鎮川 籠橋
    description: 赤みを帯びた石を魚のうろこのように重ねたこの橋は、高麗の初めに林将軍が架けたと伝えられます。しっくいを一切使っていないのに、幾度もの梅雨に耐えてきました。水が石の隙間を抜け、増水すれば低い橋の上をそのまま越えていくからです。約94メートルを渡りながら、太い橋脚の間に架かる二十八の石板を数えてみてください。対岸の丘のあずまやから見ると大きなムカデが川を渡るようで、峠を越えると草坪貯水池の水辺の道が続きます。
  zh-Hans:
    name: 镇川笼桥
    description: 这座桥用泛红的石块像鱼鳞一样层层叠成，相传是高丽初期一位林将军所建。它没有用一点灰浆，却经受住了数百年的雨季，因为水能从石缝中穿过，洪水来时则直接漫过低矮的桥面。走过这约94米时，不妨数数粗壮桥墩之间的二十八个桥孔。从对岸山坡的亭子俯看，它就像一条正在渡河的大蜈蚣。翻过山坡，还有沿草坪水库延伸的木栈道。
  es:
    name: Puente de Piedra Nongdari
    description: Este puente de piedras rojizas, solapadas como escamas, se atribuye a un tal general Im de comienzos de Goryeo. No lleva argamasa, pero ha resistido siglos de monzones porque el agua se cuela por los huecos y las crecidas pasan por encima. Mientras cruza sus casi 94 metros, cuente los veintiocho vanos entre los gruesos pilares. Desde el pabellón de la colina de enfrente parece un ciempiés gigante que vadea el arroyo. Tras la loma, una pasarela sigue la orilla del embalse de Chopyeong.
  pt:
    name: Ponte de Pedra Nongdari
    description: Esta ponte de pedras avermelhadas, sobrepostas como escamas, é atribuída a um certo general Im, do início de Goryeo. Não leva argamassa, mas resistiu a séculos de monções, porque a água escapa pelas frestas e as cheias passam por cima. Ao cruzar seus quase 94 metros, conte os vinte e oito vãos entre os grossos pilares. Do pavilhão na colina em frente, ela parece uma centopeia gigante atravessando o riacho. Depois do morro, uma passarela acompanha a margem da represa de Chopyeong.
  vi:
    name: Cầu đá Nongdari
    description: Cây cầu xếp bằng đá đỏ chồng như vảy cá này tương truyền do một vị tướng họ Im dựng vào đầu thời Goryeo. Không dùng vữa, cầu vẫn trụ qua hàng trăm mùa mưa, vì nước lách qua kẽ đá còn lũ thì tràn qua mặt cầu. Khi đi hết gần 94 mét, hãy đếm hai mươi tám nhịp giữa các trụ dày. Nhìn từ ngôi đình trên đồi bên kia, cầu giống con rết khổng lồ đang lội suối. Qua đồi là lối gỗ chạy ven hồ Chopyeong.
  th:
    name: สะพานหินนงดารี
    description: สะพานที่เรียงหินสีแดงซ้อนกันเหมือนเกล็ดปลานี้ เล่ากันว่าแม่ทัพอิมสร้างไว้ในต้นสมัยโครยอ แม้ไม่ใช้ปูนเลยก็ทนฤดูมรสุมมาหลายร้อยปี เพราะน้ำลอดผ่านซอกหินได้ และยามน้ำหลากก็ไหลข้ามไปเฉย ๆ ระหว่างเดินเกือบ 94 เมตร ลองนับช่วงสะพานทั้งยี่สิบแปดช่วงระหว่างตอม่อหนา มองจากศาลาบนเนินฝั่งตรงข้ามจะเหมือนตะขาบยักษ์กำลังข้ามลำธาร พ้นเนินไปมีทางไม้เลียบอ่างเก็บน้ำโชพย็อง
  id:
    name: Jembatan Batu Nongdari
    description: Jembatan dari batu kemerahan yang disusun seperti sisik ikan ini konon dibangun Jenderal Im pada awal masa Goryeo. Tanpa adukan perekat, jembatan ini bertahan melewati ratusan musim hujan karena air menyusup di celahnya dan banjir lewat di atasnya. Sambil menyeberang hampir 94 meter, hitunglah dua puluh delapan bentang di antara pilar tebalnya. Dari paviliun di bukit seberang, bentuknya seperti lipan raksasa yang mengarungi sungai. Di balik bukit, jalur kayu berlanjut menyusuri Waduk Chopyeong.
