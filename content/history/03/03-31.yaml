- id: 1978-byeongsanseowon-designated
  year: 1978
  calendar: gregorian
  isDesignation: true
  placeIds: [tour-126227]
  source:
    dataset: khs
    reference: '1333702600000'
  texts:
    ko:
      title: 병산서원, 사적이 되다
      summary: 임진왜란 때의 재상 류성룡을 모신 안동 병산서원이 사적으로 지정되었습니다. 일곱 칸 누각 만대루의 기둥 사이로 강과 절벽이 병풍처럼 펼쳐지는 이곳은 2019년 세계유산에도 올랐습니다.
    en:
      title: Byeongsan Seowon becomes a Historic Site
      summary: Byeongsan Seowon in Andong, the Confucian academy that honours the wartime minister Ryu Seong-ryong, was named a Historic Site. Known for its long open pavilion, which frames the river and cliffs like a folding screen, it joined the World Heritage List in 2019.
    ja:
      title: 屏山書院が史跡に
      summary: 文禄・慶長の役のときの宰相、柳成龍をまつる安東の屏山書院が史跡に指定されました。楼閣の晩対楼の柱の間に川と崖が屏風のように広がるこの書院は、2019年に世界遺産にもなりました。
    zh-Hans:
      title: 屏山书院列为史迹
      summary: 供奉壬辰倭乱时期宰相柳成龙的安东屏山书院被指定为史迹。从晚对楼的柱间望去，江水与峭壁如屏风般展开，书院于2019年又列入世界遗产。
    es:
      title: Byeongsan Seowon, Sitio Histórico
      summary: Byeongsan Seowon, la academia confuciana de Andong que honra a Ryu Seong-ryong, ministro en tiempos de guerra, fue declarada Sitio Histórico. Famosa por su largo pabellón abierto, que enmarca el río y los riscos como un biombo, es Patrimonio Mundial desde 2019.
    pt:
      title: Byeongsan Seowon vira Sítio Histórico
      summary: Byeongsan Seowon, a academia confuciana de Andong que homenageia Ryu Seong-ryong, ministro em tempos de guerra, foi declarada Sítio Histórico. Famosa pelo longo pavilhão aberto, que emoldura o rio e os penhascos como um biombo, é Patrimônio Mundial desde 2019.
    vi:
      title: Byeongsan Seowon thành Di tích Lịch sử
      summary: Byeongsan Seowon ở Andong, trường Nho học thờ tể tướng thời chiến Ryu Seong-ryong, được xếp hạng Di tích Lịch sử. Nổi tiếng với ngôi lầu dài đóng khung sông núi như bức bình phong, nơi đây trở thành Di sản Thế giới năm 2019.
    th:
      title: พยองซันซอวอนเป็นโบราณสถาน
      summary: พยองซันซอวอนในอันดง สำนักขงจื๊อที่บูชารยูซองรยอง เสนาบดียามสงคราม ได้รับการขึ้นทะเบียนเป็นโบราณสถาน ที่นี่ขึ้นชื่อเรื่องศาลายาวที่ล้อมกรอบแม่น้ำและหน้าผาดุจฉากพับ และเป็นมรดกโลกใน ค.ศ. 2019
    id:
      title: Byeongsan Seowon menjadi Situs Bersejarah
      summary: Byeongsan Seowon di Andong, akademi Konfusianis yang memuliakan menteri masa perang Ryu Seong-ryong, ditetapkan sebagai Situs Bersejarah. Terkenal dengan paviliun panjang yang membingkai sungai dan tebing bak sekat lipat, akademi ini menjadi Warisan Dunia pada 2019.
