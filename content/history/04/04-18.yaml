- id: 1997-hangpaduri-designated
  year: 1997
  calendar: gregorian
  isDesignation: true
  placeIds: [tour-128050]
  source:
    dataset: khs
    reference: '1333903960000'
  texts:
    ko:
      title: 항파두리, 사적이 되다
      summary: 몽골에 끝까지 맞선 삼별초의 마지막 근거지인 제주 항파두리가 사적으로 지정되었습니다. 1273년 고려와 몽골 연합군에 함락된 이곳에는 흙으로 쌓은 긴 성벽이 들판을 둘러싸고 있습니다.
    en:
      title: Hangpaduri becomes a Historic Site
      summary: Hangpaduri on Jeju, the last stronghold of the Sambyeolcho troops who refused to submit to the Mongols, was named a Historic Site. Long earthen ramparts still enclose the fields where they fell to a combined Goryeo and Mongol army in 1273.
    ja:
      title: 缸坡頭里が史跡に
      summary: モンゴルへの抵抗を続けた三別抄の最後の拠点、済州の缸坡頭里が史跡に指定されました。1273年に高麗とモンゴルの連合軍に攻め落とされたこの地を、いまも長い土塁が囲んでいます。
    zh-Hans:
      title: 缸坡头里列为史迹
      summary: 抗蒙到底的三别抄军的最后据点济州缸坡头里被指定为史迹。这里于1273年被高丽与蒙古联军攻陷，长长的土城至今仍环绕着田野。
    es:
      title: Hangpaduri, Sitio Histórico
      summary: Hangpaduri, en Jeju, último bastión de las tropas Sambyeolcho que no se sometieron a los mongoles, fue declarado Sitio Histórico. Largas murallas de tierra rodean aún los campos donde cayeron ante un ejército de Goryeo y mongol en 1273.
    pt:
      title: Hangpaduri vira Sítio Histórico
      summary: Hangpaduri, em Jeju, último reduto das tropas Sambyeolcho que não se submeteram aos mongóis, foi declarado Sítio Histórico. Longas muralhas de terra ainda cercam os campos onde elas caíram diante de um exército de Goryeo e mongol em 1273.
    vi:
      title: Hangpaduri thành Di tích Lịch sử
      summary: Hangpaduri ở Jeju, căn cứ cuối cùng của quân Sambyeolcho không chịu khuất phục Mông Cổ, được xếp hạng Di tích Lịch sử. Lũy đất dài vẫn bao quanh cánh đồng nơi họ thất thủ trước liên quân Goryeo và Mông Cổ năm 1273.
    th:
      title: ฮังพาดูรีเป็นโบราณสถาน
      summary: ฮังพาดูรีบนเกาะเชจู ที่มั่นสุดท้ายของกองทหารซัมบยอลโชผู้ไม่ยอมจำนนต่อมองโกล ได้ขึ้นทะเบียนเป็นโบราณสถาน กำแพงดินยาวยังล้อมทุ่งที่พวกเขาพ่ายแก่ทัพผสมโครยอกับมองโกลใน ค.ศ. 1273
    id:
      title: Hangpaduri menjadi Situs Bersejarah
      summary: Hangpaduri di Jeju, kubu terakhir pasukan Sambyeolcho yang menolak tunduk kepada Mongol, ditetapkan sebagai Situs Bersejarah. Tanggul tanah yang panjang masih mengelilingi ladang tempat mereka dikalahkan pasukan gabungan Goryeo dan Mongol pada 1273.
