id: tour-292950
region: gwangju
lat: 35.069589
lng: 126.837116
address: 전남광주통합특별시 남구 고싸움로 2
importance: 2
startDate: '2026-02-28'
endDate: '2026-03-02'
texts:
  ko:
    name: 고싸움놀이축제
    description: 음력 새해의 첫 보름 무렵, 광주 칠석동에서는 볏짚으로 엮은 거대한 고 두 개가 맞붙습니다. 수십 명이 어깨에 메고 돌진하면 둥근 머리가 하늘로 솟고, 올라탄 대장들은 상대의 고를 땅에 누르려 겨룹니다. 풍년을 빌던 이 놀이는 국가무형유산입니다. 관람객도 함께하는 대보름 민속놀이가 곁들여집니다.
  en:
    name: Gossaum Nori Festival
    description: Around the first full moon of the lunar year, two enormous looped ropes of rice straw collide in Chilseok-dong, Gwangju. Dozens of bearers charge, the loops rear skyward, and the captains riding them fight to force the rival to the ground. Once a prayer for good harvests, the contest is National Intangible Heritage. Visitors can join other full moon games.
  ja:
    name: コサウムノリ祭り
    description: 旧暦で年の最初の満月のころ、光州の漆石洞では、わらで編んだ巨大な輪の綱が二つぶつかり合います。数十人が担いで突進すると輪が空へせり上がり、上に乗った大将が相手を地面に押さえ込もうと競います。豊作を祈ったこの行事は国家無形遺産です。見物客も小正月の伝統遊びに参加できます。
  zh-Hans:
    name: 光州斗绳套节
    description: 正月十五前后，光州漆石洞有两条稻草编成的巨大绳套迎头相撞。数十人扛着它冲锋，圆圆的绳头高高昂起，骑在上面的首领奋力把对方压向地面。这项祈求丰收的竞技已列为国家无形遗产。游客还可以一同参加元宵民俗游戏。
  es:
    name: Festival Gossaum Nori
    description: Hacia la primera luna llena del año lunar, dos enormes lazos de paja de arroz chocan en Chilseok-dong, Gwangju. Decenas de porteadores embisten, los lazos se alzan y los capitanes montados en ellos luchan por llevar al rival al suelo. Antigua plegaria por la cosecha, la contienda es Patrimonio Inmaterial Nacional. El público puede unirse a otros juegos tradicionales.
  pt:
    name: Festival Gossaum Nori
    description: Perto da primeira lua cheia do ano lunar, dois enormes laços de palha de arroz se chocam em Chilseok-dong, Gwangju. Dezenas de carregadores avançam, os laços sobem e os capitães montados neles lutam para levar o rival ao chão. Antiga prece por boas colheitas, a disputa é Patrimônio Imaterial Nacional. O público pode participar de outras brincadeiras tradicionais.
  vi:
    name: Lễ hội Gossaum Nori
    description: Vào dịp rằm tháng Giêng, hai vòng thừng rơm khổng lồ lao vào nhau ở Chilseok-dong, Gwangju. Hàng chục người khiêng xông tới, đầu vòng chồm lên trời, và các thủ lĩnh cưỡi bên trên cố ghì đối phương xuống đất. Vốn để cầu mùa, cuộc đấu nay là Di sản phi vật thể quốc gia. Du khách có thể tham gia các trò dân gian khác của ngày rằm.
  th:
    name: เทศกาลโคซาอุมโนรี
    description: ราววันเพ็ญแรกของปีจันทรคติ ห่วงเชือกฟางยักษ์สองห่วงจะเข้าปะทะกันที่ชิลซอกดงในควังจู คนหามหลายสิบคนพุ่งเข้าใส่จนหัวห่วงชูขึ้นฟ้า แล้วหัวหน้าที่ขี่อยู่ก็สู้เพื่อกดอีกฝ่ายลงพื้น การละเล่นขอความอุดมสมบูรณ์นี้เป็นมรดกภูมิปัญญาของชาติ ผู้ชมยังร่วมการละเล่นวันเพ็ญอื่น ๆ ได้ด้วย
  id:
    name: Festival Gossaum Nori
    description: Sekitar purnama pertama tahun lunar, dua simpul tambang jerami raksasa beradu di Chilseok-dong, Gwangju. Puluhan pemikul menyerbu, simpul menjulang ke langit, dan para pemimpin yang menungganginya berusaha menekan lawan ke tanah. Dahulu doa untuk panen, adu ini kini Warisan Takbenda Nasional. Pengunjung dapat mengikuti permainan purnama lainnya.
