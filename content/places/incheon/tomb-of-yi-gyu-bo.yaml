id: khs-2332300150000
region: incheon
lat: 37.66942
lng: 126.484533
address: 인천 강화군 길상면 까치골길 72-17
importance: 2
category: history
placeType: tomb
designation: provincial-heritage
era: goryeo
texts:
  ko:
    name: 이규보 묘
    description: 시와 술과 거문고를 유난히 좋아했고, 스스로를 흰 구름 속의 거사라 부른 고려의 문장가가 이곳에 잠들어 있습니다. 이규보는 무신들이 권력을 쥔 시대에 재상의 자리까지 올랐습니다. 많은 문인이 중국을 본뜨던 때에 고구려 시조의 이야기를 서사시 동명왕편으로 엮었습니다. 몽골의 침입으로 조정을 따라 강화도에 온 뒤에는 대장경을 새기며 올린 기원문을 지었고, 1241년 이 섬에서 생을 마쳤습니다. 봉분 앞의 석등과 양옆을 지키는 석상들을 살펴보시기 바랍니다.
  en:
    name: Tomb of Yi Gyu-bo
    description: Here lies a Goryeo writer who loved poetry, wine and the zither, and called himself the White Cloud Hermit. Yi Gyu-bo rose to high office while generals ruled the country. When many authors imitated Chinese models, he turned the story of Goguryeo's founder into an epic poem. He followed the court to Ganghwa during the Mongol invasions, wrote the prayer for the carving of the Tripitaka, and died on the island in 1241. A stone lantern and weathered attendants stand before his mound.
  ja:
    name: 李奎報墓
    description: 詩と酒と琴をこよなく愛し、自らを白雲居士と称した高麗の文人がここに眠っています。李奎報は武臣が政権を握った時代に宰相の地位まで昇りました。多くの文人が中国を手本とするなか、高句麗の始祖の物語を叙事詩に仕立てた人です。モンゴルの侵攻で朝廷とともに江華島へ移り、大蔵経を彫る際の祈願文を書き、1241年にこの島で生涯を終えました。墳丘の前には石灯籠と、風雨にさらされた石人が立っています。
  zh-Hans:
    name: 李奎报墓
    description: 长眠于此的是一位酷爱诗、酒、琴，自号白云居士的高丽文人。李奎报在武臣掌权的年代官至宰相。当许多文人一味模仿中国时，他把高句丽始祖的故事写成了叙事诗《东明王篇》。蒙古入侵期间他随朝廷迁到江华岛，撰写了雕刻大藏经的祈告文，1241年在岛上去世。坟丘前立着石灯和饱经风霜的石人。
  es:
    name: Tumba de Yi Gyu-bo
    description: Aquí yace un escritor de Goryeo que amaba la poesía, el vino y la cítara, y se hacía llamar Ermitaño de la Nube Blanca. Yi Gyu-bo alcanzó altos cargos cuando gobernaban los generales. Mientras muchos imitaban modelos chinos, él convirtió la historia del fundador de Goguryeo en un poema épico. Siguió a la corte a Ganghwa durante las invasiones mongolas, redactó la plegaria para el tallado del Tripitaka y murió en la isla en 1241. Ante su túmulo hay una linterna de piedra y estatuas gastadas por el tiempo.
  pt:
    name: Túmulo de Yi Gyu-bo
    description: Aqui jaz um escritor de Goryeo que amava a poesia, o vinho e a cítara e se dizia o Eremita da Nuvem Branca. Yi Gyu-bo chegou a altos cargos quando os generais governavam. Enquanto muitos imitavam modelos chineses, ele transformou a história do fundador de Goguryeo em poema épico. Seguiu a corte para Ganghwa durante as invasões mongóis, redigiu a prece para o entalhe do Tripitaka e morreu na ilha em 1241. Diante do túmulo há uma lanterna de pedra e estátuas gastas pelo tempo.
  vi:
    name: Mộ Yi Gyu-bo
    description: Yên nghỉ nơi đây là văn hào Goryeo mê thơ, rượu và đàn, tự xưng Bạch Vân cư sĩ. Yi Gyu-bo làm đến chức tể tướng vào thời võ thần nắm quyền. Khi nhiều văn nhân mô phỏng Trung Hoa, ông lại viết chuyện thủy tổ Goguryeo thành sử thi. Ông theo triều đình ra Ganghwa lúc Mông Cổ xâm lược, soạn bài văn cầu nguyện cho việc khắc Đại tạng kinh và mất trên đảo năm 1241. Trước mộ có đèn đá và những pho tượng hầu dãi dầu mưa nắng.
  th:
    name: สุสานอีคยูโบ
    description: ผู้ที่หลับใหลอยู่ที่นี่คือนักเขียนสมัยโครยอผู้รักกวี สุรา และพิณ และเรียกตนเองว่าฤๅษีเมฆขาว อีคยูโบก้าวขึ้นเป็นเสนาบดีในยุคที่ขุนศึกครองอำนาจ ขณะที่นักเขียนจำนวนมากเลียนแบบจีน เขากลับนำเรื่องปฐมกษัตริย์โคกูรยอมาแต่งเป็นมหากาพย์ เขาตามราชสำนักมาคังฮวาช่วงมองโกลรุกราน แต่งคำอธิษฐานสำหรับการแกะสลักพระไตรปิฎก และเสียชีวิตบนเกาะใน ค.ศ. 1241 หน้าเนินสุสานมีตะเกียงหินและรูปสลักบริวารที่กร่อนตามกาลเวลา
  id:
    name: Makam Yi Gyu-bo
    description: Di sini terbaring sastrawan Goryeo yang mencintai puisi, arak, dan kecapi, serta menyebut dirinya Pertapa Awan Putih. Yi Gyu-bo meraih jabatan tinggi ketika para jenderal berkuasa. Saat banyak penulis meniru Tiongkok, ia menggubah kisah pendiri Goguryeo menjadi puisi epik. Ia mengikuti istana ke Ganghwa semasa serbuan Mongol, menulis doa untuk pemahatan Tripitaka, dan wafat di pulau ini pada 1241. Sebuah lentera batu dan arca pengiring yang lapuk berdiri di depan makamnya.
