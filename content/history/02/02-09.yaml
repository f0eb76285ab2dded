- id: 2018-pyeongchang-olympics-open
  year: 2018
  calendar: gregorian
  placeIds: [tour-2733036]
  source:
    dataset: kowiki-article
    reference: '2018년 동계 올림픽'
  texts:
    ko:
      title: 평창 동계 올림픽 개막
      summary: 한국의 첫 동계 올림픽이 개막해 남북 선수단이 함께 입장하고 김연아가 성화대에 불을 붙였습니다. 개회식이 열린 경기장 자리에는 지금 기념관과 성화대가 남아 있습니다.
    en:
      title: The PyeongChang Olympics open
      summary: Korea's first Winter Olympics opened with athletes from South and North marching together and the figure skater Yuna Kim lighting the flame. A memorial hall and the cauldron now stand where the temporary stadium was.
    ja:
      title: 平昌冬季オリンピックが開幕
      summary: 韓国初の冬季オリンピックが開幕し、南北の選手団が合同で入場して、キム・ヨナが聖火をともしました。開会式の会場跡には、いま記念館と聖火台が残っています。
    zh-Hans:
      title: 平昌冬奥会开幕
      summary: 韩国首次举办的冬奥会开幕，韩朝运动员共同入场，花样滑冰选手金妍儿点燃圣火。开幕式场馆的原址如今留有纪念馆和圣火台。
    es:
      title: Se inauguran los Juegos de PyeongChang
      summary: Los primeros Juegos Olímpicos de Invierno de Corea comenzaron con los atletas del Sur y del Norte desfilando juntos y la patinadora Yuna Kim encendiendo la llama. Donde estuvo el estadio quedan hoy un museo conmemorativo y el pebetero.
    pt:
      title: Começam os Jogos de PyeongChang
      summary: Os primeiros Jogos Olímpicos de Inverno da Coreia começaram com atletas do Sul e do Norte desfilando juntos e a patinadora Yuna Kim acendendo a chama. Onde ficava o estádio restam hoje um memorial e a pira.
    vi:
      title: Khai mạc Olympic PyeongChang
      summary: Thế vận hội Mùa đông đầu tiên của Hàn Quốc khai mạc, với vận động viên hai miền cùng diễu hành và ngôi sao trượt băng nghệ thuật Yuna Kim thắp đài lửa. Nơi từng là sân vận động tạm thời nay còn nhà kỷ niệm và đài lửa ấy.
    th:
      title: เปิดโอลิมปิกพย็องชัง
      summary: โอลิมปิกฤดูหนาวครั้งแรกของเกาหลีเปิดฉาก โดยนักกีฬาเกาหลีใต้และเหนือเดินเข้าสนามด้วยกันและคิมยอนาเป็นผู้จุดคบเพลิง ที่ตั้งเดิมของสนามปัจจุบันมีหออนุสรณ์และกระถางคบเพลิง
    id:
      title: Olimpiade PyeongChang dibuka
      summary: Olimpiade Musim Dingin pertama Korea dibuka dengan atlet Selatan dan Utara berbaris bersama serta peseluncur Yuna Kim menyalakan api. Di bekas stadion sementaranya kini berdiri balai peringatan dan kaldron Olimpiade.
