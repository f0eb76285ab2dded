id: tour-126380
region: jeonbuk
lat: 35.633611
lng: 126.829647
address: 전북특별자치도 정읍시 덕천면 하학리
importance: 2
category: history
placeType: historic-site
designation: historic-site
era: joseon
texts:
  ko:
    name: 황토현 전적
    description: '1894년 봄, 이 낮은 황토 고개에서 농민들이 관군을 이겼습니다. 고부 군수의 수탈에 맞서 일어난 이들은 모든 사람이 존귀하다는 동학의 가르침으로 뭉쳤고, 전봉준의 지휘 아래 관군을 유인해 어둠 속에서 기습했습니다. 기세를 탄 농민군은 몇 주 만에 전주를 점령했지만, 이를 계기로 청과 일본이 군대를 보내면서 청일전쟁이 일어났습니다. 봉기는 그해 겨울 진압되었습니다. 언덕 위 기념탑에 오르면 그들이 일구던 너른 들이 보입니다.'
  en:
    name: Hwangtohyeon Battlefield
    description: On this low pass of ochre earth, farmers defeated a government army in spring 1894. Provoked by a magistrate's extortion and united by Donghak, a faith teaching the dignity of every person, they lured the troops here under Jeon Bong-jun and attacked in darkness. Within weeks they held Jeonju. Their success prompted both China and Japan to send soldiers, igniting the First Sino-Japanese War, and the rising was crushed that winter. Climb to the memorial tower to see the wide fields they worked.
  ja:
    name: 黄土峴戦跡
    description: '1894年の春、この低い黄土の峠で農民たちが官軍を破りました。郡守の搾取に憤り、すべての人は尊いと説く東学の教えで結束した彼らは、全琫準の指揮で官軍をおびき寄せ、闇の中で奇襲しました。勢いに乗った農民軍は数週間で全州を占領しますが、これを機に清と日本が出兵し、日清戦争が起こります。蜂起はその冬に鎮圧されました。丘の上の記念塔まで上ると、彼らが耕していた広い平野を見渡せます。'
  zh-Hans:
    name: 黄土岘战场遗址
    description: '1894年春，农民在这道低矮的黄土山岭上打败了官军。他们不堪郡守的盘剥，在宣扬人人尊贵的东学号召下团结起来，由全琫准指挥，把官军诱到此地，趁夜发动突袭。几周之内，农民军便占领了全州。清朝和日本随之相继出兵，引发了甲午战争，起义则在当年冬天遭到镇压。登上立有纪念塔的山顶，可以望见他们曾经耕种的辽阔田野。'
  es:
    name: Campo de Batalla de Hwangtohyeon
    description: En este bajo collado de tierra ocre, unos campesinos derrotaron al ejército del gobierno en la primavera de 1894. Hartos de los abusos de un magistrado y unidos por el Donghak, fe que enseñaba la dignidad de toda persona, siguieron a Jeon Bong-jun, atrajeron a las tropas y atacaron de noche. En semanas tomaron Jeonju. Su éxito llevó a China y Japón a enviar soldados, lo que desató la primera guerra sino-japonesa, y el levantamiento fue aplastado ese invierno. Suba al monumento para ver los amplios campos que labraban.
  pt:
    name: Campo de Batalha de Hwangtohyeon
    description: Nesta colina baixa de terra ocre, camponeses derrotaram o exército do governo na primavera de 1894. Revoltados com a extorsão de um magistrado e unidos pelo Donghak, fé que ensinava a dignidade de toda pessoa, eles, liderados por Jeon Bong-jun, atraíram as tropas e atacaram no escuro. Em semanas tomaram Jeonju. O sucesso levou China e Japão a enviar soldados, deflagrando a Primeira Guerra Sino-Japonesa, e o levante foi esmagado naquele inverno. Suba até o monumento para ver os amplos campos que eles lavravam.
  vi:
    name: Chiến trường Hwangtohyeon
    description: Mùa xuân năm 1894, trên con đèo đất vàng thấp này, nông dân đã đánh bại quân triều đình. Phẫn nộ vì quan địa phương bóc lột và gắn kết bởi Đông học, tín ngưỡng dạy rằng ai cũng đáng quý, họ theo Jeon Bong-jun nhử quan quân tới đây rồi tập kích trong đêm. Chỉ vài tuần sau họ chiếm Jeonju. Thắng lợi ấy khiến nhà Thanh và Nhật Bản đưa quân sang, châm ngòi Chiến tranh Thanh Nhật, còn cuộc khởi nghĩa bị dập tắt vào mùa đông năm đó. Hãy lên tháp kỷ niệm để nhìn cánh đồng rộng họ từng cày cấy.
  th:
    name: สมรภูมิฮวังโทฮยอน
    description: บนเนินดินเหลืองเตี้ย ๆ นี้ ชาวนาเอาชนะกองทัพหลวงได้ในฤดูใบไม้ผลิ ค.ศ. 1894 พวกเขาลุกขึ้นเพราะถูกเจ้าเมืองขูดรีด และรวมใจด้วยลัทธิทงฮักซึ่งสอนว่าทุกคนมีศักดิ์ศรี ชอนบงจุนนำพวกเขาล่อทหารมาที่นี่แล้วจู่โจมในความมืด ไม่กี่สัปดาห์ก็ยึดชอนจูได้ ชัยชนะนี้ทำให้จีนและญี่ปุ่นส่งทหารเข้ามาจนเกิดสงครามจีนญี่ปุ่นครั้งที่หนึ่ง ส่วนการลุกฮือถูกปราบในฤดูหนาวปีนั้น ลองขึ้นไปที่อนุสาวรีย์เพื่อมองท้องทุ่งกว้างที่พวกเขาเคยไถหว่าน
  id:
    name: Medan Pertempuran Hwangtohyeon
    description: Di bukit rendah bertanah kuning ini, kaum tani mengalahkan tentara pemerintah pada musim semi 1894. Geram oleh pemerasan bupati dan disatukan Donghak, ajaran tentang martabat setiap manusia, mereka di bawah Jeon Bong-jun memancing pasukan kemari lalu menyerang dalam gelap. Dalam beberapa pekan mereka menguasai Jeonju. Keberhasilan itu membuat Tiongkok dan Jepang mengirim tentara, menyulut Perang Tiongkok-Jepang Pertama, dan pemberontakan ditumpas pada musim dingin tahun itu. Naiklah ke tugu untuk melihat sawah luas yang dahulu mereka garap.
