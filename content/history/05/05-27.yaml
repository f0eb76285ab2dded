- id: 1980-last-stand-in-gwangju
  year: 1980
  calendar: gregorian
  placeIds: [tour-2009775, tour-126425]
  source:
    dataset: enwiki-day-page
    reference: '05-27'
  texts:
    ko:
      title: 도청의 마지막 새벽
      summary: 계엄군이 새벽에 광주로 다시 들어와 전남도청에 남아 있던 시민군을 진압하면서 열흘의 항쟁이 끝났습니다. 이날 숨진 윤상원을 기려 만든 임을 위한 행진곡은 해마다 5·18민주묘지에서 불립니다.
    en:
      title: The last dawn of the Gwangju uprising
      summary: Before dawn, troops re-entered Gwangju and stormed the provincial office, where the last citizens were holding out, ending the ten-day uprising. March for the Beloved, written for their spokesman Yun Sang-won who died there, is sung each year at the national cemetery.
    ja:
      title: 道庁の最後の夜明け
      summary: 未明に戒厳軍が光州へ再び入り、道庁に残っていた市民を制圧して、10日間の抗争が終わりました。この日亡くなった尹祥源をしのぶ歌「あなたのための行進曲」は、毎年国立墓地で歌われます。
    zh-Hans:
      title: 道厅的最后一个黎明
      summary: 戒严军在凌晨再次进入光州，攻占仍有市民坚守的道厅，十天的抗争就此结束。为纪念当天遇难的尹祥源而作的《献给你的进行曲》，每年都在国立墓地唱响。
    es:
      title: El último amanecer de Gwangju
      summary: De madrugada, las tropas volvieron a Gwangju y asaltaron la sede provincial, donde resistían los últimos ciudadanos, y acabó así el levantamiento. La Marcha por el amado, escrita para su portavoz Yun Sang-won, muerto allí, se canta cada año en el cementerio nacional.
    pt:
      title: A última madrugada de Gwangju
      summary: De madrugada, as tropas voltaram a Gwangju e invadiram a sede provincial, onde resistiam os últimos cidadãos, encerrando o levante de dez dias. A Marcha pelo Amado, escrita para o porta-voz Yun Sang-won, morto ali, é cantada todo ano no cemitério nacional.
    vi:
      title: Rạng sáng cuối cùng ở Gwangju
      summary: Rạng sáng, quân đội trở lại Gwangju và tấn công trụ sở tỉnh, nơi những người dân cuối cùng cố thủ, chấm dứt mười ngày nổi dậy. Bài Hành khúc cho người thương, viết cho Yun Sang-won ngã xuống tại đó, được hát hằng năm ở nghĩa trang quốc gia.
    th:
      title: รุ่งสางสุดท้ายที่ควังจู
      summary: ก่อนรุ่งสาง ทหารกลับเข้าควังจูและบุกศาลากลางที่ประชาชนกลุ่มสุดท้ายยังยืนหยัด ปิดฉากการลุกฮือสิบวัน เพลงมาร์ชแด่ผู้เป็นที่รักซึ่งแต่งให้ยุนซังวอน โฆษกของพวกเขาที่เสียชีวิตที่นั่น ถูกขับร้องทุกปีที่สุสานแห่งชาติ
    id:
      title: Fajar terakhir perlawanan Gwangju
      summary: Sebelum fajar, tentara kembali memasuki Gwangju dan menyerbu kantor provinsi tempat warga terakhir bertahan, mengakhiri perlawanan sepuluh hari. Mars untuk Yang Terkasih, yang ditulis bagi juru bicara Yun Sang-won yang gugur di sana, dinyanyikan setiap tahun di taman makam nasional.
